import { callServer } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';

const PATHS = [
  '/health',
  '/sync',
  '/sync/',
  '/push/wait',
  '/documents/map/file',
  '/documents/map/pages',
  '/documents/none/file',
  '/documents/',
  '/online/allowance',
];

describeServers((council) => {
  let anna;
  beforeEach(async () => {
    anna = await council.signIn('anna');
  });

  test('the health check needs no token', async () => {
    expect((await callServer(council.url, '/health')).status).toBe(200);
  });

  test('no answer may be cached, and none is a redirect', async () => {
    const answers = PATHS.flatMap((path) => [anna.call(path), callServer(council.url, path)]);
    for (const { status, headers } of await Promise.all(answers)) {
      expect([200, 401, 404]).toContain(status);
      expect(headers['cache-control']).toBe('no-store');
      expect([headers.etag, headers['last-modified']]).toEqual([undefined, undefined]);
    }
  });

  test('a web page on another site is given no access', async () => {
    const { headers } = await anna.call('/sync', { headers: { Origin: 'https://other.example' } });
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });

  test.each([
    ['broken JSON', '{"username":', /^body/],
    ['a list', [], /^body/],
    ['too much', { username: 'x'.repeat(300_000) }, /^body: At most/],
    ['no body', undefined, /^username.*password/],
    ['a username that is no text', { username: { $ne: '' }, password: 'x' }, /^username/],
  ])('a sign-in with %s is refused with the reason', async (_name, body, reason) => {
    expect(await callServer(council.url, '/auth/login', { method: 'POST', body })).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringMatching(reason) },
    });
  });

  test.each(['/sync?from=2027-02-30', '/sync?cursor=a&cursor=b', '/documents/%E0%A4%A/file'])(
    '%s is an invalid request',
    async (path) => {
      expect(await anna.call(path)).toMatchObject({
        status: 400,
        body: { code: 'invalid_request' },
      });
    },
  );
});
