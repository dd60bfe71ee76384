import './testing/screenSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { Text } from 'react-native';
import { AppBoundary } from './AppBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('a fault while drawing offers a retry, also from under the splash', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const draw = jest.fn(() => {
    throw new Error('A fault');
  });
  const Faulty = () => draw();
  render(
    <AppBoundary>
      <Faulty />
    </AppBoundary>,
  );
  expect(hide).toHaveBeenCalled();
  draw.mockReturnValue(<Text>Home</Text>);
  fireEvent.press(screen.getByLabelText('Retry'));
  expect(screen.getByText('Home')).toBeVisible();
});
