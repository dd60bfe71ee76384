import { MINUTE } from '@university-staff/core/calendar';

/** A browser downloads the file. */
export async function shareFile(name: string, mediaType: string, bytes: Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
