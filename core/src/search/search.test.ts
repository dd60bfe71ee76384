import { expect, test } from 'vitest';
import { searchFor } from '.';

test.each([
  ['nunez', true],
  ['  FERNANDA bravo ', true],
  ['Bravo Núñez, Fer', true],
  ['2041', true],
  ['', true],
  ['bravo soto', false],
  ['.*', false],
])('a search for "%s" finds the student: %s', (search, found) => {
  expect(searchFor(search)('Bravo Núñez, Fernanda', '20410007')).toBe(found);
});
