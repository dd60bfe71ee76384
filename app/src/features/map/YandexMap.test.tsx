import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useForegroundPermissions } from 'expo-location';
import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';
import '@/platform/i18n';

const mockInit = jest.fn();
const mockFitMarkers = jest.fn();

// Only the native side is replaced, so the library's own components run.
jest.mock('react-native-yamap-plus/src/spec/NativeYamapModule', () => ({ init: mockInit }));
jest.mock('react-native-yamap-plus/src/spec/NativeSearchModule', () => ({}));
jest.mock('react-native-yamap-plus/src/spec/NativeSuggestsModule', () => ({}));
jest.mock('react-native-yamap-plus/src/spec/NativeTransportModule', () => ({}));
jest.mock('react-native-yamap-plus/src/spec/YamapNativeComponent', () => 'YamapView');
jest.mock('react-native-yamap-plus/src/spec/MarkerNativeComponent', () => 'MarkerView');
jest.mock('react-native-yamap-plus/src/spec/commands/yamap', () => ({
  Commands: { fitMarkers: mockFitMarkers },
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-location', () => ({ useForegroundPermissions: jest.fn() }));

const library = { id: 'library', name: 'Library', lat: -33.1, lng: -70.1 };
const gym = { id: 'gym', name: 'Gym', lat: -33.2, lng: -70.2 };
const findModule = TurboModuleRegistry.get;
const askPermission = jest.fn(async () => undefined);

async function showMap({ key = 'key', hasModule = true, granted = false } = {}) {
  Constants.expoConfig.extra.mapKey = key;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'RTNYamapModule' ? (hasModule ? {} : null) : findModule(name)));
  useForegroundPermissions.mockReturnValue([{ granted, canAskAgain: true }, askPermission]);
  const { YandexMap } = require('./YandexMap');
  const onSelect = jest.fn();
  render(<YandexMap places={[library, gym]} shown={[gym]} onSelect={onSelect} />);
  await act(async () => undefined);
  return onSelect;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a key', { key: '' }],
  ['the native module', { hasModule: false }],
])('draws nothing without %s', async (_, phone) => {
  await showMap(phone);
  expect(screen.toJSON()).toBeNull();
  expect(mockInit).not.toHaveBeenCalled();
});

test('starts once with the key, pins the shown places and frames them', async () => {
  await showMap();
  const onSelect = await showMap();
  expect(mockInit.mock.calls).toEqual([['key']]);

  const pins = screen.UNSAFE_getAllByType('MarkerView');
  expect(pins.map(({ props }) => [props.point, props.visible])).toEqual([
    [{ lat: -33.1, lon: -70.1 }, false],
    [{ lat: -33.2, lon: -70.2 }, true],
  ]);
  pins[1].props.onPress();
  expect(onSelect).toHaveBeenCalledWith('gym');

  act(() => screen.UNSAFE_getByType('YamapView').props.onMapLoaded());
  expect(mockFitMarkers.mock.lastCall[1][0].points).toEqual([{ lat: -33.2, lon: -70.2 }]);
});

test('has no location dot until the person asks for it and allows it', async () => {
  await showMap();
  expect(screen.UNSAFE_getByType('YamapView').props.showUserPosition).toBe(false);
  expect(askPermission).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Show my location'));
  expect(askPermission).toHaveBeenCalledTimes(1);

  await showMap({ granted: true });
  expect(screen.UNSAFE_getByType('YamapView').props.showUserPosition).toBe(true);
});

test('gives way to the results while the keyboard is open', async () => {
  await showMap();
  expect(screen.getByLabelText('Show my location')).toBeVisible();
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));
  expect(screen.queryByLabelText('Show my location')).toBeNull();
});
