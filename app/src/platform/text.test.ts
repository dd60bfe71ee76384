import { givenNameOf, initialsOf } from './text';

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
