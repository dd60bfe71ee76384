import { formatDay } from './format';
import { chooseLanguage, i18n } from './i18n';

test('a day keeps its date, also the one whose midnight Chile skips', () => {
  expect(formatDay('2027-09-05', 'long', 'es')).toBe('domingo 5 de septiembre');
  expect(formatDay('2027-09-18', 'short', 'en')).toBe('Sat 18 Sep');
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const missing = jest.replaceProperty(globalThis, 'Intl', { ...Intl, PluralRules: undefined });
  chooseLanguage('es');
  const worded = [0, 1, 2].map((count) => i18n.t('common.students', { count }));
  missing.restore();
  expect(worded).toEqual(['0\u00a0estudiantes', '1\u00a0estudiante', '2\u00a0estudiantes']);
});
