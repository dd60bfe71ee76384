// npm runs this when it packs the project or installs it from git, and also after an install in the checkout.
// Only the first two need the build.
import { realpathSync } from 'node:fs';
import { EVERYTHING, setUp } from './setup/index.mjs';
import { fromRoot } from './setup/tools.mjs';

const { npm_command: command = '', npm_config_local_prefix: project = '.' } = process.env;
const isOwnInstall =
  realpathSync(project) === realpathSync(fromRoot()) && !['pack', 'publish'].includes(command);

if (!isOwnInstall) await setUp(EVERYTHING);
