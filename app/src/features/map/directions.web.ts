import type { PointOfInterest } from '@university-staff/core/map';

/** A browser has no maps app to hand over to, and expo-linking would replace the app's own page. */
export async function openDirections({ lat, lng }: PointOfInterest) {
  window.open(`https://www.openstreetmap.org/directions?to=${lat},${lng}`, '_blank', 'noopener,noreferrer');
}
