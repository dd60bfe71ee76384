import { messagesIn } from '.';

function placeholdersOf(messages) {
  if (typeof messages === 'string') return (messages.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(messages).map(([key, inner]) => [key, placeholdersOf(inner)]));
}

test('every Spanish message fills in the same values as its English one', () => {
  expect(placeholdersOf(messagesIn('es'))).toEqual(placeholdersOf(messagesIn('en')));
});
