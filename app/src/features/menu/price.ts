import type { Language } from '@/locales';

/** Chilean pesos have no decimals. Spanish groups thousands with a full stop. */
export const formatPrice = (pesos: number, language: Language) =>
  `$${String(pesos).replace(/\B(?=(\d{3})+$)/g, language === 'es' ? '.' : ',')}`;
