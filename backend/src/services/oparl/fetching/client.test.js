import { gzipSync } from 'node:zlib';
import { answerWith, failWith, startEndpoint } from '@margenda/dev/testing/oparl/startEndpoint.js';
import { MEGABYTE } from '../../pdf/limits.js';
import { ORGANIZATION } from '../mapping/objects.js';
import { createClient } from './client.js';
import { readList } from './readList.js';

const NOW = Date.parse('2027-01-15T02:00:00Z');

let endpoint;
let waits;

beforeEach(async () => {
  endpoint = await startEndpoint();
  waits = [];
});
afterEach(() => endpoint.stop());

const clientWith = (options, zone = 'loopback') =>
  createClient(zone, { now: () => NOW, sleep: async (ms) => waits.push(ms), ...options });

function getSystem(answer, options) {
  endpoint.answers.system = answer;
  return clientWith(options).getJson(endpoint.url);
}

const firstTime = (answer) => (request, response, next) =>
  endpoint.requests.length === 1 ? answer(request, response) : next();

test('the source is told who is asking', async () => {
  await clientWith().getJson(endpoint.url.replace('127.0.0.1', 'localhost'));
  expect(endpoint.requests[0].headers['user-agent']).toMatch(/^Margenda\/\d/);
});

test.each(['127.0.0.1', 'localhost'])('for a public endpoint, %s gets no request', async (host) => {
  const url = endpoint.url.replace('127.0.0.1', host);
  await expect(clientWith({}, 'public').getJson(url)).rejects.toThrow('internal address');
  expect(endpoint.requests).toEqual([]);
});

test('a redirect is followed', async () => {
  expect(await getSystem(failWith(302, { Location: 'bodies/1' }))).toHaveProperty('meeting');
});

test.each([
  ['is checked like any other address', 'file:///tmp/system.json', 'starts with https://'],
  ['in a circle is given up', 'system', 'redirects more than'],
])('a redirect %s', async (_what, Location, message) => {
  await expect(getSystem(failWith(302, { Location }))).rejects.toThrow(message);
});

test('a byte-order mark does no harm', async () => {
  expect(await getSystem(answerWith('\ufeff{"name":"Rät"}'))).toEqual({ name: 'Rät' });
});

test.each(['120', 'Fri, 15 Jan 2027 02:02:00 GMT'])('Retry-After: %s is obeyed', async (value) => {
  expect(await getSystem(firstTime(failWith(429, { 'Retry-After': value })))).toHaveProperty(
    'body',
  );
  expect(waits).toEqual([120_000]);
});

test('a failing address is tried again after growing pauses', async () => {
  await expect(getSystem(failWith(500))).rejects.toThrow('status 500');
  expect(waits).toEqual([1000, 5000, 20_000]);
});

test.each([
  ['is down', failWith(503), 20],
  ['asks for a day’s rest', failWith(429, { 'Retry-After': '86400' }), 1],
])('a source that %s is soon left alone', async (_what, answer, requestCount) => {
  endpoint.answers.system = answer;
  const client = clientWith();
  for (let call = 0; call < 30; call += 1) {
    await expect(client.getJson(endpoint.url)).rejects.toThrow(endpoint.url);
  }
  expect(endpoint.requests).toHaveLength(requestCount);
});

test.each([
  ['never comes', () => undefined, { silenceMs: 50 }],
  ['stops halfway', (_request, response) => response.write('{'), { silenceMs: 50 }],
  ['takes too long in all', (_request, response) => response.write('{'), { transferMs: 50 }],
])('an answer that %s is given up', async (_what, answer, limits) => {
  await expect(getSystem(answer, limits)).rejects.toThrow('could not be fetched');
});

test('a page over the limit is refused, however small it is packed', async () => {
  const packed = gzipSync(' '.repeat(2 * MEGABYTE));
  const answer = (_request, response) => response.set('Content-Encoding', 'gzip').send(packed);
  await expect(getSystem(answer, { maxPageMegabytes: 1 })).rejects.toThrow('limit of 1 MB');
});

test('an answer that announces too many bytes is refused without waiting for them', async () => {
  const answer = (_request, response) => response.set('Content-Length', 2 ** 40).write('{');
  await expect(getSystem(answer)).rejects.toThrow('limit of 100 MB');
});

describe('a list', () => {
  const read = () => readList(clientWith(), endpoint.town.at('organizations'), ORGANIZATION);

  function readWithLastPage(page) {
    const data = endpoint.town.organizations.slice(2);
    endpoint.answers['organizations?page=3'] = answerWith({ data, ...page });
    return read();
  }

  test('is read by its own links, with nothing added to them', async () => {
    expect(await read()).toMatchObject({ objects: { length: 3 }, isCertain: true });
    expect(endpoint.requests.map(({ address }) => address)).toEqual([
      'organizations',
      'organizations?page=2',
      'organizations?page=3',
    ]);
  });

  test('that leads back to an earlier page fails', async () => {
    const page = { links: { next: '?page=2' } };
    await expect(readWithLastPage(page)).rejects.toThrow('leads back');
  });

  test('may link from its declared last page to itself', async () => {
    const page = { links: { next: '?page=3' }, pagination: { currentPage: 3, totalPages: 3 } };
    expect((await readWithLastPage(page)).objects).toHaveLength(3);
  });

  test('that ends before its declared last page fails', async () => {
    const page = { pagination: { currentPage: 3, totalPages: 9 } };
    await expect(readWithLastPage(page)).rejects.toThrow('before the last page');
  });

  test('that repeats itself under ever new addresses fails', async () => {
    endpoint.town.organizations = Array(1000).fill(endpoint.town.organizations[0]);
    await expect(read()).rejects.toThrow('nothing new');
  });

  test('that shrinks while it is read cannot prove that anything is gone', async () => {
    endpoint.answers.organizations = answerWith({
      data: endpoint.town.organizations.slice(0, 1),
      pagination: { totalElements: 4 },
      links: { next: '?page=2' },
    });
    expect((await readWithLastPage({ pagination: { totalElements: 3 } })).isCertain).toBe(false);
  });
});
