import type { PointOfInterest } from '@university-staff/core/map';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the place to the system's maps app. Rejects when the phone has none. */
export async function openDirections({ name, lat, lng }: PointOfInterest) {
  const point = `${lat},${lng}`;
  // Android reads the label up to the first closing bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await openURL(Platform.OS === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}(${label})`);
}
