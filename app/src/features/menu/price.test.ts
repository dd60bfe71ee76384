import { formatPrice } from './price';

test.each([
  [0, 'es', '$0'],
  [990, 'es', '$990'],
  [3200, 'es', '$3.200'],
  [1_000_000, 'en', '$1,000,000'],
])('%d pesos in %s read %s', (pesos, language, text) => {
  expect(formatPrice(pesos, language)).toBe(text);
});
