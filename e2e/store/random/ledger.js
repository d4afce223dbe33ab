import { logIn, callServer } from '@margenda/dev/testing/council/client.js';
import { PASSWORD } from '@margenda/dev/testing/createTablet.js';

async function textsOnServer({ url }, username) {
  const { sessionToken: token } = (await logIn(url, username, PASSWORD)).body;
  const texts = [];
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = (await callServer(url, `/sync?cursor=${page.cursor}`, { token })).body;
    texts.push(...page.notes.filter((note) => !note.deleted).map((note) => note.text));
  }
  return texts;
}

/** Remembers every text that was typed, until a member sees it and overwrites or deletes it. */
export function createLedger(server, devices) {
  const owed = new Set();
  const everShared = new Set();
  let typedCount = 0;

  async function listMissing() {
    const found = new Set();
    for (const { tablet } of devices) {
      for (const { text } of await tablet.rows(
        'SELECT text FROM notes WHERE isOwn AND NOT deleted',
      )) {
        found.add(text);
      }
    }
    const missing = [...owed].filter((text) => !found.has(text));
    if (missing.length === 0) return [];
    const onServer = [
      ...(await textsOnServer(server, 'anna')),
      ...(await textsOnServer(server, 'ben')),
    ];
    return missing.filter((text) => !onServer.includes(text));
  }

  async function expectNoTextLost() {
    expect(await listMissing()).toEqual([]);
  }

  return {
    expectNoTextLost,
    release: (text) => owed.delete(text),
    noteShared: (id) => everShared.add(id),

    /** Calls `save` with a text that has never been typed before. */
    async type(save) {
      typedCount += 1;
      const text = `Text ${typedCount}`;
      await save(text);
      owed.add(text);
    },

    /** The one loss that nothing can prevent: a restore drops a text that all tablets have purged. */
    async forgivingLossesOf(action) {
      await expectNoTextLost();
      await action();
      for (const text of await listMissing()) owed.delete(text);
    },

    async expectNoPrivateNoteOn(tablet) {
      const others = await tablet.rows('SELECT id, text, shared FROM notes WHERE NOT isOwn');
      expect(others.filter((note) => !note.shared || !everShared.has(note.id))).toEqual([]);
    },
  };
}
