import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useSession } from '@/platform/session';

const folder = () => new Directory(Paths.cache, 'exports');

// A register names students, so it goes with the session. It cannot go sooner:
// on Android, the receiving app may read it after the share sheet has closed.
useSession.subscribe(({ staff }) => {
  if (!staff && folder().exists) folder().delete();
});

/** Hands a file to the system's share sheet. */
export async function shareFile(name: string, mediaType: string, bytes: Uint8Array) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType.split(';')[0], dialogTitle: name });
}
