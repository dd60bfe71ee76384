import { Alert, Platform, ToastAndroid } from 'react-native';

jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({ default: { show() {} } }));

test("without the library's iOS module, as in Expo Go, Android still shows a toast and iOS an alert", () => {
  const shown = [];
  jest.spyOn(Alert, 'alert').mockImplementation((text) => shown.push(`alert: ${text}`));
  jest.spyOn(ToastAndroid, 'show').mockImplementation((text) => shown.push(`toast: ${text}`));
  jest.requireActual('./toast').toast('Saved');
  expect(shown).toEqual([Platform.OS === 'android' ? 'toast: Saved' : 'alert: Saved']);
});
