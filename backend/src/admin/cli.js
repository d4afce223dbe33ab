import { Command } from 'commander';
import { describeError } from '../errors.js';
import { FetchFailed } from '../services/oparl/fetching/FetchFailed.js';
import { migrateCommand, resyncCommand } from './database.command.js';
import { importOparlCommand } from './importOparl.command.js';
import { firstPasswordsCommand, setPasswordCommand } from './passwords.command.js';
import { publishCommand } from './publish.command.js';
import { responsesCommand } from './responses.command.js';
import { printNotice } from './terminal.js';

const DISK_ERRORS = ['EACCES', 'EDQUOT', 'ENOSPC', 'EPERM', 'EROFS'];

function describeFailure(error) {
  if (DISK_ERRORS.includes(error.code)) {
    return `${error.message}. Check that FILES_DIR has room and that this user may write to it.`;
  }
  if (error instanceof FetchFailed) {
    return `${error.message}\nNothing was imported. Check the address, or try again later.`;
  }
  return describeError(error);
}

function fail(message) {
  printNotice(message);
  process.exitCode = 1;
}

// Otherwise passwords or votes that were sent to a full disk would seem to have been saved.
process.stdout.on('error', ({ code }) =>
  fail(`The command has run, but its result could not be written (${code}).`),
);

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
  fail(describeFailure(error));
}
