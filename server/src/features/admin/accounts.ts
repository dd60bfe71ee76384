import { createHash } from 'node:crypto';
import { AdminRole } from '@university-staff/core/admin';
import type { Credentials } from '@university-staff/core/auth';
import { HOUR } from '@university-staff/core/calendar';
import bcrypt from 'bcryptjs';
import { z } from 'zod';
import { checkPassword } from '../../platform/attempts';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import type { AdminCaller, Guards } from '../../platform/http/endpoint';
import { tokenKind } from '../../platform/tokens';

const TOKEN_LIFETIME = 8 * HOUR;
const BCRYPT_COST = 11;
// Compared against for an unknown name, so that the time taken does not reveal which names exist.
const NO_ACCOUNT_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

const adminTokens = ({ settings }: Context) =>
  tokenKind(settings.tokenSecret, 'admin', z.object({ sub: z.string(), stamp: z.string() }));

/** Changes with the password, which ends the tokens issued before. */
const stampOf = (passwordHash: string) => createHash('sha256').update(passwordHash).digest('base64url');

export async function saveAdmin(db: Database, { username, password }: Credentials, role: AdminRole) {
  const existing = await db.prisma.admin.findUnique({ where: { username } });
  // A new hash ends the account's sessions, so the same password keeps the one it has.
  const isSame = existing && (await bcrypt.compare(password, existing.passwordHash));
  const account = {
    passwordHash: isSame ? existing.passwordHash : await bcrypt.hash(password, BCRYPT_COST),
    role,
  };
  await db.prisma.admin.upsert({ where: { username }, create: { username, ...account }, update: account });
}

export async function signInAdmin(context: Context, { username, password }: Credentials, address?: string) {
  const account = await context.db.prisma.admin.findUnique({ where: { username } });
  await checkPassword(
    context,
    { kind: 'admin', username, address },
    async () =>
      !bcrypt.truncates(password) && bcrypt.compare(password, account?.passwordHash ?? NO_ACCOUNT_HASH),
  );
  if (!account) throw new Refusal('bad_credentials');
  const token = adminTokens(context).sign(
    { sub: username, stamp: stampOf(account.passwordHash) },
    TOKEN_LIFETIME,
  );
  return { token, role: AdminRole.parse(account.role) };
}

export function adminGuards(context: Context): Pick<Guards, 'admin' | 'registrar'> {
  const tokens = adminTokens(context);
  async function admin(token: string): Promise<AdminCaller> {
    const claims = tokens.verify(token);
    const account = claims && (await context.db.prisma.admin.findUnique({ where: { username: claims.sub } }));
    if (!account || stampOf(account.passwordHash) !== claims.stamp) throw new Refusal('unauthenticated');
    return { admin: { username: account.username, role: AdminRole.parse(account.role) } };
  }
  async function registrar(token: string) {
    const caller = await admin(token);
    if (caller.admin.role !== 'registrar') throw new Refusal('forbidden');
    return caller;
  }
  return { admin, registrar };
}
