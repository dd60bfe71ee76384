import { givenNameOf, initialsOf, searchFor } from './text';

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

test.each([
  ['Álvarez Rojas, Josefa Paz', 'JÁ'],
  ['Camila Riquelme Oyarzún', 'CR'],
  ['Ñanco', 'Ñ'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('a greeting uses the given name in either order', () => {
  expect(['Camila Riquelme', 'Riquelme, Camila'].map(givenNameOf)).toEqual(['Camila', 'Camila']);
});
