import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret() {
  try {
    return SecureStore.getItem(KEY, OPTIONS);
  } catch {
    // Android cannot decrypt what a backup brought from another phone.
    return null;
  }
}

export async function writeSecret(value: string | null) {
  if (value === null) await SecureStore.deleteItemAsync(KEY, OPTIONS);
  else SecureStore.setItem(KEY, value, OPTIONS);
}
