import { Command } from 'commander';

export const importCommand = new Command('import')
  .description("Import a term's folder, CSV files or workbook into the production database, all or nothing")
  .argument('<path...>', 'folders, .csv files or .xlsx workbooks')
  .option('--dry-run', 'say what would change, and change nothing')
  .option('--allow-removals', 'go on when a section loses a teacher, a weekly slot or many students')
  .addHelpText('after', '\nExit status: 0 done, 1 problems or failure, 2 removals need --allow-removals')
  .action(async (paths: string[], options: { dryRun?: boolean; allowRemovals?: boolean }) => {
    const { importFromDisk } = await import('../production/importFromDisk');
    process.exitCode = await importFromDisk(paths, options);
  });
