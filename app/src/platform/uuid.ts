import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing from pages served over plain HTTP. */
export function newUuid() {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-a$4-');
}
