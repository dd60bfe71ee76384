export const inSpanishOrder = new Intl.Collator('es').compare;
