// What the clerk, the members and the network do in a step.
import { settle, writeNote } from '@margenda/dev/testing/inspectTablet.js';

async function pickRow(tablet, query, index) {
  const rows = await tablet.rows(query);
  return rows[index % rows.length];
}

const pickNote = (tablet, index) =>
  pickRow(
    tablet,
    'SELECT id, text FROM notes WHERE isOwn AND NOT deleted ORDER BY createdAt, text',
    index,
  );

async function editNote(ledger, tablet, note) {
  if (!note) return;
  try {
    await ledger.type((text) =>
      tablet.services.notes.edit(note.id, { text, replacing: note.text }),
    );
    ledger.release(note.text);
  } catch (error) {
    // Retention may have purged the note since it was picked.
    if (error.code !== 'not_found') throw error;
  }
}

/** Each upload reaches the server twice, and each page of a sync reaches the tablet twice. */
async function connectWithEchoes({ tablet, connect }) {
  const { api } = tablet.services;
  const { request } = api;
  let pageToRepeat = null;
  api.request = async (call) => {
    if (call.method !== 'GET') await Promise.allSettled([request(call)]);
    if (call.path !== '/sync') return request(call);
    const page = pageToRepeat ?? (await request(call));
    pageToRepeat = pageToRepeat ? null : page;
    return page;
  };
  await connect();
  await connect();
  api.request = request;
}

/** Each is given the world, the chosen device and the step's other choices, in one object. */
const ACTIONS = {
  publish: ({ clerk, change }) => clerk.change(change),
  backUp: ({ clerk }) => clerk.backUp(),
  restore: ({ clerk, ledger }) => ledger.forgivingLossesOf(clerk.restore),

  sync: ({ connect }) => connect(),
  syncWithEchoes: connectWithEchoes,
  killDuringSync: ({ connect, killDuring, afterCalls }) => killDuring(connect, afterCalls),

  async syncWithFault({ server, connect, fault }) {
    await server.setFaults([fault]);
    await connect();
    await server.setFaults([]);
  },

  changeSettings({ clerk, ledger, tablet, killDuring, settings, afterCalls }) {
    async function change() {
      await tablet.services.settings.update(settings);
      if (afterCalls === null) await settle(tablet);
      else await killDuring(() => settle(tablet), afterCalls);
    }
    return clerk.hasRestored() ? ledger.forgivingLossesOf(change) : change();
  },

  async writeNote({ ledger, tablet, index }) {
    const paper = await pickRow(tablet, 'SELECT id FROM documents ORDER BY id', index);
    if (paper) await ledger.type((text) => writeNote(tablet, paper.id, text, { quote: 'Wording' }));
  },

  editNote: async ({ ledger, tablet, index }) =>
    editNote(ledger, tablet, await pickNote(tablet, index)),

  async editNoteDuringSync({ ledger, tablet, connect, interrupt, index, afterCalls }) {
    const note = await pickNote(tablet, index);
    await interrupt(connect, afterCalls, () => editNote(ledger, tablet, note));
  },

  async deleteNote({ ledger, tablet, index }) {
    const note = await pickNote(tablet, index);
    if (!note) return;
    await tablet.services.notes.remove(note.id);
    ledger.release(note.text);
  },

  async shareNote({ ledger, tablet, index, shared }) {
    const note = await pickNote(tablet, index);
    if (!note) return;
    if (shared) ledger.noteShared(note.id);
    await tablet.services.notes.setShared(note.id, shared);
  },

  async vote({ tablet, response }) {
    const [task] = await tablet.rows(
      `SELECT memberTasks.id, checksum FROM memberTasks JOIN papers ON papers.id = documentId
       WHERE isReady AND state IN ('open', 'rejectedByServer')`,
    );
    if (task) {
      await tablet.services.answers.give(task.id, { response, documentChecksum: task.checksum });
    }
  },
};

export const play = (world, step) =>
  ACTIONS[step.action]({ ...world, ...world.devices[step.device], ...step });
