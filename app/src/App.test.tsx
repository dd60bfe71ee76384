import 'react-native-gesture-handler/jestSetup';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { startDemo } from './testing/demo';
import { device, wipeDevice } from './testing/device';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({ createURL: (path) => `universitystaff://${path}` }));
// Nothing is laid out here, so the list is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(70),
  };
});
configure({ asyncUtilTimeout: 30_000 });

let demo;
beforeAll(async () => {
  wipeDevice();
  demo = await startDemo();
  device.serverUrl = demo.url;
}, 120_000);
afterAll(() => demo.stop());

const press = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));

// The browser tests cannot load the phone's own files, nor catch text that stands outside a Text.
test("the phone's code leads a teacher from Sign-in to a student's marks, and out again", async () => {
  const { App } = require('./App');
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Institutional username'), 'teacher');
  fireEvent.changeText(screen.getByLabelText('Password'), 'demo');
  await press('Sign in');
  expect(await screen.findByLabelText('Start code')).toBeEnabled();

  await press('Courses');
  fireEvent.press(await screen.findByText('72 students in all'));
  fireEvent.press(await screen.findByText('Álvarez Carrasco, Francisca'));
  expect(await screen.findByText('20410069 · ING104-2')).toBeVisible();
  await press('Close');
  await press('Blocks');
  expect(await screen.findByText('This week')).toBeVisible();
  await press('Back');

  await press('News');
  expect(await screen.findByText('Incomplete attendance: Cálculo Diferencial')).toBeVisible();

  await press('More sections');
  // The drawer shows itself to screen readers as its animation ends, and none runs here.
  fireEvent.press(screen.getByLabelText('Settings', { includeHiddenElements: true }));
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
}, 180_000);
