// The app's tests rely on these switches, so each has to do what its name says.
import { noteOn } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';

const FILE = '/documents/map/file';

describeServers((council) => {
  let anna;
  beforeEach(async () => {
    anna = await council.signIn('anna');
  });

  test('a fault strikes after the given number of requests, as often as asked', async () => {
    await council.setFaults([{ path: '/sync', fault: 'unavailable', after: 1, times: 2 }]);
    const statuses = [];
    while (statuses.length < 4) statuses.push((await anna.call('/sync')).status);
    expect(statuses).toEqual([200, 503, 503, 200]);
  });

  test("a hotspot's login page answers 200 with HTML", async () => {
    await council.setFaults([{ path: FILE, fault: 'portal' }]);
    const { status, headers } = await anna.call(FILE);
    expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
  });

  test.each([
    ['dropRequest', 0],
    ['dropAnswer', 1],
  ])('after %s the server holds %i note', async (fault, noteCount) => {
    const { documents } = await anna.sync();
    await council.setFaults([{ path: '/notes', method: 'PUT', fault }]);
    await expect(anna.putNote(noteOn(documents[0]))).rejects.toThrow('fetch failed');
    expect((await anna.sync()).notes).toHaveLength(noteCount);
  });

  test('a corrupt file differs in one byte', async () => {
    const whole = await anna.call(FILE);
    await council.setFaults([{ path: FILE, fault: 'corrupt' }]);
    const { body } = await anna.call(FILE);
    expect(whole.body.filter((byte, index) => byte !== body[index])).toHaveLength(1);
  });

  test('a file that is cut short breaks off', async () => {
    await council.setFaults([{ path: FILE, fault: 'cutShort' }]);
    await expect(anna.call(FILE)).rejects.toThrow('terminated');
  });
});
