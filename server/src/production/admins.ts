import { AdminRole } from '@university-staff/core/admin';
import { Credentials } from '@university-staff/core/auth';
import { saveAdmin } from '../features/admin';
import type { Database } from '../platform/database/types';
import { SetupError } from '../platform/errors';
import { withProductionDatabase } from './database';
import { readNewPassword } from './newPassword';

/** Reads the name as the sign-in form does, so that the account can be reached by it. */
async function lookUp(db: Database, name: string) {
  const username = Credentials.shape.username.safeParse(name).data;
  if (!username) throw new SetupError('A name needs 1 to 200 characters.');
  return { username, account: await db.prisma.admin.findUnique({ where: { username } }) };
}

async function existing(db: Database, name: string) {
  const { username, account } = await lookUp(db, name);
  if (!account) throw new SetupError(`There is no account named ${username}.`);
  return account;
}

export const addAdmin = (name: string, role: AdminRole) =>
  withProductionDatabase(async ({ db }) => {
    const { username, account } = await lookUp(db, name);
    if (account) throw new SetupError(`${username} already exists. For a new password, use "admin reset".`);
    await saveAdmin(db, { username, password: await readNewPassword() }, role);
    console.log(`Added ${username} (${role}).`);
  });

export const resetAdmin = (name: string, newRole?: AdminRole) =>
  withProductionDatabase(async ({ db }) => {
    const { username, role: oldRole } = await existing(db, name);
    const role = newRole ?? AdminRole.parse(oldRole);
    await saveAdmin(db, { username, password: await readNewPassword() }, role);
    console.log(`Reset ${username} (${role}).`);
  });

export const removeAdmin = (name: string) =>
  withProductionDatabase(async ({ db }) => {
    const { username } = await existing(db, name);
    await db.prisma.admin.deleteMany({ where: { username } });
    console.log(`Removed ${username}.`);
  });

export const listAdmins = () =>
  withProductionDatabase(async ({ db }) => {
    const accounts = await db.prisma.admin.findMany({ orderBy: { username: 'asc' } });
    for (const { username, role } of accounts) console.log(`${username}\t${role}`);
  });
