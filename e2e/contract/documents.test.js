import { sha256 } from '@margenda/backend/src/sha256.js';
import { withId } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import {
  MAP_REPLACED,
  MAP_WITHDRAWN,
  paper,
  withPublicItem,
} from '@margenda/dev/testing/council/smallTown.js';
import { makePdf } from '@margenda/dev/testing/makePdf.js';

describeServers((council) => {
  let anna;
  beforeEach(async () => {
    anna = await council.signIn('anna');
  });

  const fetchMap = (headers) => anna.call('/documents/map/file', { headers });

  test('a paper arrives byte for byte as published, with the checksum and size in the sync', async () => {
    const { body, headers } = await fetchMap();
    expect(headers['content-type']).toBe('application/pdf');
    expect(body).toEqual(await makePdf(paper('map').pages));
    expect(withId((await anna.sync()).documents, 'map')).toMatchObject({
      checksum: sha256(body),
      sizeBytes: body.length,
    });
  });

  test('a broken download can be continued', async () => {
    const whole = await fetchMap();
    const rest = await fetchMap({ Range: 'bytes=100-' });
    expect([rest.status, rest.body]).toEqual([206, whole.body.subarray(100)]);
  });

  test('a range beyond the end is refused with the real size', async () => {
    const whole = await fetchMap();
    expect(await fetchMap({ Range: 'bytes=999999-' })).toMatchObject({
      status: 416,
      headers: { 'content-range': `bytes */${whole.body.length}` },
      body: { code: 'invalid_request' },
    });
  });

  test('a replaced paper is served in its new version, with matching pages', async () => {
    await council.publish(MAP_REPLACED);
    expect((await anna.call('/documents/map/pages')).body).toMatchObject({
      checksum: sha256((await fetchMap()).body),
      pages: [{ text: expect.stringContaining('A new map'), lines: [{ start: 0, end: 9 }] }],
    });
  });

  test('a withdrawn paper is gone', async () => {
    await council.publish(MAP_WITHDRAWN);
    expect(await fetchMap()).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('a paper whose id is a web address can be fetched', async () => {
    const id = 'https://council.example/files/../Straße?id=7%7C1#ä';
    await council.publish(withPublicItem({ documents: [paper('map'), paper(id)] }));
    expect((await anna.call(`/documents/${encodeURIComponent(id)}/file`)).status).toBe(200);
  });

  test.each(['MAP', 'map%20', 'm%C3%A4p'])('"%s" is not the paper "map"', async (id) => {
    expect((await anna.call(`/documents/${id}/file`)).status).toBe(404);
  });
});
