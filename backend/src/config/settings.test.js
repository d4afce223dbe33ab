import { readSettings } from './settings.js';

test('without settings the server takes port 3000 and trusts only a proxy on its own machine', () => {
  expect(readSettings(['port', 'trustProxy'], {})).toEqual({
    port: 3000,
    trustProxy: ['loopback'],
  });
});

test('spaces around a setting do not matter', () => {
  const environment = { PORT: ' 8080 ', TRUST_PROXY: '10.0.0.5 , 10.1.0.0/16 ' };
  expect(readSettings(['port', 'trustProxy'], environment)).toEqual({
    port: 8080,
    trustProxy: ['10.0.0.5', '10.1.0.0/16'],
  });
});

test.each([
  'mysql://clerk:hush@db.example',
  'postgres://clerk:hush@db.example/margenda',
  'clerk:hush@db.example/margenda',
  'mysql://clerk:hush100%@db.example/margenda',
  'mysql://clerk:hush#1@db.example/margenda',
])('the database address %s is refused without repeating its password', (address) => {
  const read = () => readSettings(['databaseUrl'], { DATABASE_URL: address });
  expect(read).toThrow('DATABASE_URL is not usable');
  expect(read).not.toThrow('hush');
});

test('a file is no files folder', () => {
  expect(() => readSettings(['filesDir'], { FILES_DIR: process.execPath })).toThrow('FILES_DIR');
});

test('the server cannot be told to trust every sender as a proxy', () => {
  expect(() => readSettings(['trustProxy'], { TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
});
