import './screenSetup';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState, DeviceEventEmitter, Linking, Platform, TurboModuleRegistry } from 'react-native';
import { startDemo } from './demo';
import { device, wipeDevice } from './device';

configure({ asyncUtilTimeout: 40_000 });

/** From the drawer library's own code. */
const DRAWERS_WARNING = 'InteractionManager has been deprecated';

const appStateListeners = new Set();
const radio = { isOn: true, listeners: new Set() };

/** Runs a file's tests on one phone and one demo server. A console error or warning fails its test. */
export function setUpApp() {
  const demo = {};
  const complaints = [];
  beforeAll(async () => {
    wipeDevice();
    Object.assign(demo, await startDemo());
    device.serverUrl = demo.url;
    // Replies and timers arrive when they will, as on a phone, and so outside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    for (const level of ['error', 'warn'])
      jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
    const findModule = TurboModuleRegistry.get;
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockImplementation((name) =>
        name === 'RNSimpleToast' && Platform.OS === 'ios' ? {} : findModule(name),
      );
    AppState.addEventListener.mockImplementation((type, listener) => {
      if (type === 'change') appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    NetInfo.addEventListener.mockImplementation((listener) => {
      radio.listeners.add(listener);
      listener({ isConnected: radio.isOn });
      return () => radio.listeners.delete(listener);
    });
    require('../../index');
  }, 600_000);
  afterEach(async () => {
    await cleanupAsync();
    setKeyboard(false);
    setAirplaneMode(false);
    expect(complaints.splice(0).filter((text) => !text.startsWith(DRAWERS_WARNING))).toEqual([]);
  });
  afterAll(async () => {
    require('@/platform/queries').queryClient.clear();
    await demo.stop();
  });
  return demo;
}

/** Starts the app from what is on the phone's disk, and from a link if a path is given. */
export async function restart(path = '') {
  const { clearQueries, saveQueries } = require('@/platform/queries/stored');
  const { App } = require('@/App');
  await saveQueries();
  await cleanupAsync();
  clearQueries();
  require('@/platform/start').restoreData();
  Linking.getInitialURL.mockResolvedValue(path ? `universitystaff://app/${path}` : null);
  render(<App />);
}

/** Starts the app in a new session of that member of staff, or in none. */
export async function launch(username, path) {
  const { signIn, signOut } = require('@/platform/session');
  await cleanupAsync();
  signOut();
  if (username) await signIn({ username, password: 'demo' });
  await restart(path);
}

export const see = async (text) => (await screen.findAllByText(text)).at(-1);

export const control = async (label) => (await screen.findAllByLabelText(label)).at(-1);

export const press = async (label) => fireEvent.press(await control(label));

export const pressText = async (text) => fireEvent.press(await see(text));

export const type = async (label, text) => fireEvent.changeText(await control(label), text);

export const setAppState = (state) =>
  act(() => [...appStateListeners].forEach((listener) => listener(state)));

export function setKeyboard(isOpen) {
  const endCoordinates = { screenX: 0, screenY: isOpen ? 500 : 800, width: 390, height: isOpen ? 300 : 0 };
  act(() => DeviceEventEmitter.emit(isOpen ? 'keyboardDidShow' : 'keyboardDidHide', { endCoordinates }));
}

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function setAirplaneMode(isOn) {
  const fail = async (config) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
  require('@/platform/api/client').client.defaults.adapter = isOn ? fail : 'http';
  radio.isOn = !isOn;
  act(() => radio.listeners.forEach((listener) => listener({ isConnected: radio.isOn })));
}
