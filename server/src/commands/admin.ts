import { AdminRole } from '@university-staff/core/admin';
import { Command, Option } from 'commander';

const admins = () => import('../production/admins');
const roleOption = (description: string) =>
  new Option('--role <role>', description).choices(AdminRole.options);

export const adminCommand = new Command('admin').description('Keep the accounts of the back office');

adminCommand
  .command('add <name>')
  .description('Create an account. The password is asked for, or read from standard input.')
  .addOption(roleOption('a registrar can also import terms and edit holidays').default('content'))
  .action(async (name: string, { role }: { role: AdminRole }) => (await admins()).addAdmin(name, role));

adminCommand
  .command('reset <name>')
  .description('Give an account a new password, which ends its sessions')
  .addOption(roleOption('a new role as well'))
  .action(async (name: string, { role }: { role?: AdminRole }) => (await admins()).resetAdmin(name, role));

adminCommand
  .command('remove <name>')
  .description('Delete an account, which ends its sessions')
  .action(async (name: string) => (await admins()).removeAdmin(name));

adminCommand
  .command('list')
  .description('Show the accounts and their roles')
  .action(async () => (await admins()).listAdmins());
