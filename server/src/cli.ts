#!/usr/bin/env node
import { program } from 'commander';
import { adminCommand } from './commands/admin';
import { demoCommand } from './commands/demo';
import { importCommand } from './commands/import';
import { serveCommand } from './commands/serve';
import { SetupError } from './platform/errors';

// The migration library's loader would otherwise make a cache folder inside node_modules.
process.env.JITI_FS_CACHE = 'false';

program.name('university-staff').description('The server of the University Staff app');
for (const command of [demoCommand, serveCommand, importCommand, adminCommand]) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
