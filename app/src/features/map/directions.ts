import type { PointOfInterest } from '@university-staff/core/map';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const isApple = () =>
  Platform.OS === 'web' ? /iPhone|iPad|Macintosh/.test(navigator.userAgent) : Platform.OS === 'ios';

/** Hands the place to the system's maps app. Rejects when the phone has none. */
export async function openDirections({ name, lat, lng }: PointOfInterest) {
  const point = `${lat},${lng}`;
  // Android reads the label up to the first closing bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await openURL(isApple() ? `maps://?daddr=${point}` : `geo:${point}?q=${point}(${label})`);
}
