/** A name's words with the given names first. Students' names come as "family names, given names". */
function nameParts(name: string) {
  const parts = name.includes(',') ? name.split(',').reverse() : name.trim().split(/\s+/);
  return parts.map((part) => part.trim());
}

export const givenNameOf = (name: string) => nameParts(name)[0] ?? '';

export const initialsOf = (name: string) =>
  nameParts(name)
    .slice(0, 2)
    .map(([initial = '']) => initial.toUpperCase())
    .join('');

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that exist with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
