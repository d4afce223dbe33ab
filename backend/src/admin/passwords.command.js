import { createInterface } from 'node:readline';
import { Command } from 'commander';
import { SetupError } from '../errors.js';
import { makeFirstPasswords, setPassword } from '../services/password.service.js';
import { withStore } from './connect.js';
import { formatTable, printNotice, printResult } from './terminal.js';

// Windows puts this before what it saves or pipes, and no member could type it.
const BYTE_ORDER_MARK = /^\uFEFF/;

async function readPassword() {
  const isTyped = Boolean(process.stdin.isTTY);
  // Without an output, what is typed does not show.
  const input = createInterface({ input: process.stdin, terminal: isTyped, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();

  async function ask(prompt) {
    if (isTyped) printNotice(prompt);
    const { value, done } = await lines.next();
    if (done) throw new SetupError('No password was given, so nothing changed.');
    return value.replace(BYTE_ORDER_MARK, '');
  }

  try {
    const password = await ask('New password (hidden):');
    if (isTyped && password !== (await ask('The same again:'))) {
      throw new SetupError('The two passwords differ, so nothing changed.');
    }
    return password;
  } finally {
    input.close();
  }
}

async function changePassword(username) {
  await withStore(async (store) => setPassword(store, username, await readPassword()));
  printResult(`${username} has a new password, and is signed out on every tablet.`);
}

async function printFirstPasswords() {
  const given = await withStore(makeFirstPasswords);
  const rows = given.map(({ username, password, name }) => [username, password, name]);
  if (rows.length === 0) printNotice('Every member has a password already.');
  else printResult(formatTable([['Username', 'Password', 'Name'], ...rows]));
}

export const setPasswordCommand = new Command('set-password')
  .description('set a password from a hidden prompt or standard input, and sign the member out')
  .argument('<username>')
  .action(changePassword);

export const firstPasswordsCommand = new Command('first-passwords')
  .description('make a password for every member who has none, and print them once')
  .action(printFirstPasswords);
