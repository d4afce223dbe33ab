import { noteOn, withId } from '@margenda/dev/testing/council/client.js';
import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import { withPublicItem, withSecretItem } from '@margenda/dev/testing/council/smallTown.js';

const CHANGED = [200, { type: 'changed' }];

const statusFor = async (member) => (await member.waitForPush()).status;

async function signInSynced(council, username) {
  const member = await council.signIn(username);
  return { ...member, documents: (await member.sync()).documents };
}

describe('while a tablet waits', () => {
  describeServers((council) => {
    async function answerTo(happening) {
      const waiting = (await signInSynced(council, 'ben')).waitForPush();
      let requests = [];
      while (!requests.some(({ path }) => path === '/push/wait')) {
        requests = await council.requests();
      }
      await happening();
      const { status, body } = await waiting;
      return [status, body];
    }

    test('a publication wakes it, and no title is given away', async () => {
      expect(await answerTo(() => council.publish(withPublicItem({ title: 'New' })))).toEqual(
        CHANGED,
      );
    });

    test('a resync wakes it', async () => {
      expect(await answerTo(council.resync)).toEqual(CHANGED);
    });

    test('a member who is withdrawn meanwhile is told only that the session has ended', async () => {
      const withdraw = () => council.publish({ members: [{ username: 'ben', withdrawn: true }] });
      expect(await answerTo(withdraw)).toMatchObject([401, { code: 'session_expired' }]);
    });
  });
});

describe('when the wait runs out', () => {
  describeServers(
    (council) => {
      let anna;
      let ben;
      beforeEach(async () => {
        anna = await signInSynced(council, 'anna');
        ben = await signInSynced(council, 'ben');
      });

      test('a tablet that has everything is told of nothing', async () => {
        expect(await statusFor(anna)).toBe(204);
      });

      test('a change to a non-public item is news only inside the body', async () => {
        await council.publish(withSecretItem({ title: 'Another secret' }));
        expect([await statusFor(anna), await statusFor(ben)]).toEqual([200, 204]);
      });

      test.each([
        ['a shared note is news', 'map', true, 200],
        ['a private note is no news', 'map', false, 204],
        ['a shared note on a paper closed to them is no news', 'secret-bids', true, 204],
      ])('to a colleague, %s', async (_name, documentId, shared, status) => {
        await anna.putNote(noteOn(withId(anna.documents, documentId), { shared }));
        expect(await statusFor(ben)).toBe(status);
      });

      test('a tablet can register its push token', async () => {
        const { status } = await anna.call('/push/token', {
          method: 'PUT',
          body: { token: 'abc' },
        });
        expect(status).toBe(204);
      });
    },
    { pushWaitMs: 0 },
  );
});
