import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';

const DEFAULT_SERVER = 'mysql://root@127.0.0.1:3306';
const DEFAULT_DEV_DATABASE = 'margenda_dev';

const configuredAddress = () => process.env.DATABASE_URL?.trim() || DEFAULT_SERVER;
const databaseNameIn = (address) => decodeURIComponent(new URL(address).pathname.slice(1));

function withDatabaseName(address, name) {
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}

/** The database that DATABASE_URL names, or `margenda_dev` if it names only a server. */
export function devDatabaseUrl() {
  const address = configuredAddress();
  return databaseNameIn(address) ? address : withDatabaseName(address, DEFAULT_DEV_DATABASE);
}

/** A new name on the same server, so that a test never touches the database in DATABASE_URL. */
export const temporaryDatabaseUrl = () =>
  withDatabaseName(configuredAddress(), `margenda_test_${randomBytes(6).toString('hex')}`);

async function runOnServer(databaseUrl, statement) {
  const connection = await createConnection(withDatabaseName(databaseUrl, ''));
  try {
    await connection.query(statement, [databaseNameIn(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

export const createDatabase = (databaseUrl) =>
  runOnServer(databaseUrl, 'create database if not exists ??');

export const dropDatabase = (databaseUrl) => runOnServer(databaseUrl, 'drop database if exists ??');
