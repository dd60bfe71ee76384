/** A browser's Storage with room for a few characters. */
function browserStorage(room) {
  return Object.create({
    getItem(key) {
      return this[key] ?? null;
    },
    setItem(key, value) {
      if (Object.values({ ...this, [key]: value }).join('').length > room) throw new Error('Quota exceeded');
      this[key] = value;
    },
    removeItem(key) {
      Reflect.deleteProperty(this, key);
    },
  });
}

beforeEach(() =>
  Object.assign(window, { localStorage: browserStorage(20), sessionStorage: browserStorage(20) }),
);

test.each(['./shelves', './shelves.web'])(
  '%s keeps, replaces, lists and removes, shelf by shelf',
  async (twin) => {
    const { queueShelf, personalShelf } = require(twin);
    await personalShelf.write({ 'a/1': 'other' });
    await queueShelf.write({ 'a/1': 'one', 'a/2': '2', 'a/3': 'x', 'ba/1': 'b' });
    await queueShelf.write({ 'a/1': '{"ñ":1}', 'a/3': null, missing: null });
    expect(queueShelf.values('a/').sort()).toEqual(['2', '{"ñ":1}']);
    expect([queueShelf.get('a/3'), queueShelf.values('_/')]).toEqual([null, []]);
    await queueShelf.clear();
    expect([queueShelf.values(''), personalShelf.get('a/1')]).toEqual([[], 'other']);
  },
);

test('a full browser store keeps none of a write', async () => {
  const { queueShelf } = require('./shelves.web');
  await queueShelf.write({ a: 'before' });
  await expect(queueShelf.write({ a: 'after', b: 'fits', c: 'x'.repeat(20) })).rejects.toThrow();
  expect(queueShelf.values('')).toEqual(['before']);
});
