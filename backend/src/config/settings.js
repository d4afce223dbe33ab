import { accessSync, constants, statSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { SetupError } from '../errors.js';

const DEFAULT_PORT = 3000;
const HIGHEST_PORT = 65535;

const namesDatabase = (address) => URL.canParse(address) && new URL(address).pathname.length > 1;
const hasNoStrayPercent = (address) => !/%(?![0-9a-f]{2})/i.test(address);

/** A folder that is not there yet is made when the first paper is published. */
function canBeFolder(folder) {
  try {
    accessSync(folder, constants.R_OK);
    return statSync(folder).isDirectory();
  } catch (error) {
    return error.code === 'ENOENT';
  }
}

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const SETTINGS = {
  databaseUrl: {
    variable: 'DATABASE_URL',
    expected:
      'the address of a database, such as mysql://user:password@127.0.0.1:3306/margenda, ' +
      'with signs in the password percent-encoded',
    schema: z
      .url({ protocol: /^(mysql|mariadb)$/ })
      .refine(namesDatabase)
      .refine(hasNoStrayPercent),
  },
  filesDir: {
    variable: 'FILES_DIR',
    expected: 'a readable folder for the published papers, such as /var/lib/margenda',
    schema: z
      .string()
      .refine(canBeFolder)
      .transform((folder) => path.resolve(folder)),
  },
  port: {
    variable: 'PORT',
    expected: `a number up to ${HIGHEST_PORT}`,
    schema: z.coerce.number().int().min(0).max(HIGHEST_PORT).default(DEFAULT_PORT),
  },
  trustProxy: {
    variable: 'TRUST_PROXY',
    expected: 'the addresses of the reverse proxies, such as 10.0.0.5,10.1.0.0/16',
    schema: z
      .string()
      .default('loopback')
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  },
};

function loadEnvironment() {
  dotenv.config({ quiet: true });
  return process.env;
}

/** Reads the named settings, or throws one error that lists every problem with them. */
export function readSettings(names, environment = loadEnvironment()) {
  const settings = {};
  const problems = [];
  for (const name of names) {
    const { variable, expected, schema } = SETTINGS[name];
    const value = environment[variable]?.trim() || undefined;
    const { success, data } = schema.safeParse(value);
    // The value is not repeated, because it may hold the database's password.
    if (!success) {
      problems.push(`${variable} is not ${value ? 'usable' : 'set'}. Give ${expected}.`);
    }
    settings[name] = data;
  }
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  return settings;
}
