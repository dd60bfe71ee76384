/** Lower case without accents, so that "nunez" finds "Núñez". */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for texts that hold every word of the search, in any order. An empty search matches all. */
export function searchFor(search: string) {
  const words = fold(search)
    .split(/[\s,]+/)
    .filter(Boolean);
  return (...texts: string[]) => {
    if (words.length === 0) return true;
    const searched = fold(texts.join(' '));
    return words.every((word) => searched.includes(word));
  };
}
