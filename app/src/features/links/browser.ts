import { openBrowserAsync } from 'expo-web-browser';
import { colors } from '@/ui';

/** Opens the in-app browser once the address is known. false means that the device refused to. */
export async function openInBrowser(findAddress: () => Promise<string>) {
  const url = await findAddress();
  return openBrowserAsync(url, { toolbarColor: colors.page, controlsColor: colors.ink }).then(
    () => true,
    () => false,
  );
}
