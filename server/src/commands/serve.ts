import { Command } from 'commander';

export const serveCommand = new Command('serve')
  .description('Run in production, on PostgreSQL, with the settings in the environment or .env')
  .option('--api-only', 'no web app and no console')
  .action(async (options: { apiOnly?: boolean }) => (await import('../production/serve')).serve(options));
