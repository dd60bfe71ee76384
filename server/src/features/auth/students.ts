import { Id } from '@university-staff/core/contract';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Guards } from '../../platform/http/endpoint';
import { tokenKind } from '../../platform/tokens';

/** The students' app issues these, with a secret that it shares with this server. */
export const studentTokens = (secret: string) => tokenKind(secret, 'student-check-in', z.object({ sub: Id }));

export function studentGuard({ settings }: Context): Guards['student'] {
  const tokens = studentTokens(settings.studentSecret);
  return (token) => {
    const studentId = tokens.verify(token)?.sub;
    if (!studentId) throw new Refusal('unauthenticated');
    return { studentId };
  };
}
