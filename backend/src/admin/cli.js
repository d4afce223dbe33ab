import { Command } from 'commander';
import { describeError } from '../errors.js';
import { migrateCommand, resyncCommand } from './database.command.js';
import { importOparlCommand } from './importOparl.command.js';
import { firstPasswordsCommand, setPasswordCommand } from './passwords.command.js';
import { publishCommand } from './publish.command.js';
import { responsesCommand } from './responses.command.js';
import { printNotice } from './terminal.js';

const DISK_ERRORS = ['EACCES', 'EDQUOT', 'ENOSPC', 'EPERM', 'EROFS'];

const describeFailure = (error) =>
  DISK_ERRORS.includes(error.code)
    ? `${error.message}. Check that FILES_DIR has room and that this user may write to it.`
    : describeError(error);

const program = new Command('npm run admin --')
  .description("Runs a council's Margenda server. Settings: DATABASE_URL and FILES_DIR.")
  .addCommand(migrateCommand)
  .addCommand(publishCommand)
  .addCommand(importOparlCommand)
  .addCommand(firstPasswordsCommand)
  .addCommand(setPasswordCommand)
  .addCommand(responsesCommand)
  .addCommand(resyncCommand);

try {
  await program.parseAsync();
} catch (error) {
  printNotice(describeFailure(error));
  process.exitCode = 1;
}
