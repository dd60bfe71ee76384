import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { blocksQuery, sectionsQuery } from '@/features/courses/queries';
import { ApiError } from '@/platform/api';
import { useSession } from '@/platform/session';
import { MemoryNotifier } from './memoryNotifier';
import { NotifierContext } from './notifier';
import { NotifyScreen } from './NotifyScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const Stack = createNativeStackNavigator();
const section = (id, studentIds) => ({
  id,
  code: id,
  section: '1',
  name: 'Calculus',
  term: 'T',
  mergeGroupId: 'M',
  teaches: true,
  studentIds,
});
const sections = [section('MAT', ['ana', 'bea']), section('ING', ['bea', 'carlos'])];

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function writeAlert() {
  useSession.setState({ staff: { id: 'teacher' } });
  const notifier = new MemoryNotifier(sections);
  const client = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  client.setQueryData(sectionsQuery().queryKey, sections);
  client.setQueryData(blocksQuery().queryKey, []);
  render(
    <QueryClientProvider client={client}>
      <NotifierContext value={notifier}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Notify" component={NotifyScreen} initialParams={{ sectionId: 'MAT' }} />
          </Stack.Navigator>
        </NavigationContainer>
      </NotifierContext>
    </QueryClientProvider>,
  );
  await screen.findByLabelText('Title');
  type('Title', ' New room ');
  type('Message', 'We meet in B-204.');
  return notifier;
}

test('an alert goes only once confirmed, and a student in two sections is one recipient', async () => {
  const notifier = await writeAlert();
  await press('Review and send');
  expect(notifier.alerts.size).toBe(0);
  await press('Send');
  await screen.findByText('Alert sent');
  expect(screen.getAllByText('3')).toHaveLength(2);
  expect([...notifier.alerts.values()]).toMatchObject([{ title: 'New room', sectionIds: ['ING', 'MAT'] }]);
});

test('a cancellation needs its block, and any alert a section', async () => {
  await writeAlert();
  fireEvent.press(screen.getByRole('radio', { name: 'Cancellation' }));
  await press('Review and send');
  expect(screen.getByText('Choose the class to cancel')).toBeTruthy();
  screen
    .getAllByRole('checkbox')
    .forEach((_, index) => fireEvent.press(screen.getAllByRole('checkbox')[index]));
  expect(screen.getByText('Choose at least one section')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a retry keeps its id, and changed text takes another', async () => {
  const send = jest.spyOn(await writeAlert(), 'send').mockRejectedValue(new ApiError('unreachable'));
  for (const title of ['First', 'First', 'Second', 'First']) {
    type('Title', title);
    await press('Review and send');
    await press('Send');
    await screen.findByText(/did not answer/);
    await press('Keep writing');
  }
  const [first, retried, changed, changedBack] = send.mock.calls.map(([{ id }]) => id);
  expect([retried, changedBack]).toEqual([first, first]);
  expect(changed).not.toBe(first);
});
