import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { Staff, type IdKey } from '../auth';
import { MINUTE } from '../calendar';
import { route } from '../contract';

export const QR_PERIOD = MINUTE;

// Half of the hash is ample, and keeps the code coarse enough to scan from a dim screen.
const SIGNATURE_BYTES = 16;
const QR_FORMAT = /^US1\.([\w-]{1,64})\.\d{1,12}\.[0-9a-f]{32}$/;

/** What the card's QR code holds during the minute of `now`. It needs no connection. */
export function qrPayload(key: IdKey, now: number) {
  const signed = `US1.${key.id}.${Math.floor(now / QR_PERIOD)}`;
  const signature = hmac(sha256, utf8ToBytes(key.secret), utf8ToBytes(signed));
  return `${signed}.${bytesToHex(signature.subarray(0, SIGNATURE_BYTES))}`;
}

/** The id of the key that a payload claims, or undefined if it is not one of our codes. */
export const qrKeyId = (payload: string) => QR_FORMAT.exec(payload)?.[1];

/** A card is valid through its last day. `today` is the university's date. */
export const isCardValid = ({ cardValidUntil }: Pick<Staff, 'cardValidUntil'>, today: string) =>
  today <= cardValidUntil;

export const idCardRoutes = {
  verify: route({
    method: 'post',
    path: '/id/verify',
    access: 'staff',
    summary: "Check the QR code of somebody's ID card",
    body: z.object({ qr: z.string().max(5000) }),
    reply: z.object({ valid: z.boolean(), staff: Staff.optional() }),
  }),
};
