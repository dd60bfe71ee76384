import { Alert } from 'react-native';

test('without its native module, as in Expo Go, a toast is an alert', () => {
  const alert = jest.spyOn(Alert, 'alert');
  jest.requireActual('./toast').toast('Saved');
  expect(alert).toHaveBeenCalledWith('Saved');
});
