import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openDirections } from './directions';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test.each([
  ['ios', 'maps://?daddr=-33.45,-70.66'],
  ['android', 'geo:-33.45,-70.66?q=-33.45,-70.66(Artes%20%26%20Dise%C3%B1o%20B)'],
])("hands the coordinates to %s's maps app", async (system, address) => {
  jest.replaceProperty(Platform, 'OS', system);
  await openDirections({ name: 'Artes & Diseño (B)', lat: -33.45, lng: -70.66 });
  expect(openURL).toHaveBeenLastCalledWith(address);
});
