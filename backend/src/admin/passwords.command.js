import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { read } from 'read';
import { SetupError } from '../errors.js';
import { makeFirstPasswords, setPassword } from '../services/password.service.js';
import { withStore } from './connect.js';
import { formatTable, printNotice, printResult } from './terminal.js';

async function askUnseen(prompt) {
  try {
    return await read({ prompt, silent: true, terminal: true, output: process.stderr });
  } catch (error) {
    throw new SetupError('Cancelled. The password stays as it was.', { cause: error });
  } finally {
    printNotice('');
  }
}

async function readPassword() {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];

  const password = await askUnseen('New password:');
  if (password !== (await askUnseen('The same again:'))) {
    throw new SetupError('The two passwords differ. The password stays as it was.');
  }
  return password;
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
