import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { z } from 'zod';

/** Signs and checks one kind of token. The audience keeps each kind to its own routes. */
export function tokenKind<Claims extends z.ZodObject>(secret: string, audience: string, claims: Claims) {
  // A key object verifies many times faster than a string.
  const key = createSecretKey(Buffer.from(secret));
  return {
    sign: (payload: z.input<Claims>, lifetime: number) =>
      jwt.sign(payload, key, { audience, expiresIn: Math.round(lifetime / 1000) }),

    /** The claims, or undefined for a token that is forged, expired, endless or of another kind. */
    verify(token: string): z.output<Claims> | undefined {
      try {
        const payload = jwt.verify(token, key, { audience, algorithms: ['HS256'] });
        return typeof payload === 'object' && payload.exp ? claims.safeParse(payload).data : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
