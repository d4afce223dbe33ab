// A clerk who changes a small council at random. The council is kept flat, as each record's
// choices by its id (null once withdrawn), and is published whole after each change.
import { inDays } from '@margenda/dev/testing/town.js';
import fc from 'fast-check';

// Well inside each retention period and future window, and beyond the longest.
const START_DAYS = [-800, -500, -250, -130, -20, 5, 60, 250];
const START_BY_DAYS = new Map(START_DAYS.map((days) => [days, inDays(days)]));
const DEADLINE = inDays(3);
// Few enough that documents often share a file, and that a replaced file comes back.
const WORDINGS = 12;

const FIRST = {
  members: {
    anna: { groupId: 'green', bodyIds: ['council', 'building'] },
    ben: { groupId: 'green', bodyIds: ['council'] },
  },
  meetings: {
    m1: { bodyId: 'council', days: 5 },
    m2: { bodyId: 'building', days: -130 },
    m3: { bodyId: 'council', days: -500 },
  },
  items: {
    i1: { parent: 'm1', isPublic: true, draftId: 'd1' },
    i2: { parent: 'm1', isPublic: false, draftId: null },
    i3: { parent: 'm2', isPublic: false, draftId: 'd1' },
  },
  drafts: { d1: { title: 'Cycle path' } },
  papers: {
    p1: { parent: 'd1', wording: 1, isPublic: true },
    p2: { parent: 'i2', wording: 2, isPublic: true },
    p3: { parent: 'i3', wording: 3, isPublic: true },
    p4: { parent: 'm3', wording: 4, isPublic: true },
    p5: { parent: 'n1', wording: 5, isPublic: true },
  },
  news: { n1: { title: 'Welcome' } },
  tasks: { t1: { documentId: 'p1', usernames: ['anna', 'ben'] } },
  decisions: { x1: { meetingId: 'm2', status: 'open', isPublic: true } },
};

const idIn = (...lists) => fc.constantFrom(...lists.flatMap((list) => Object.keys(FIRST[list])));
const title = fc.constantFrom('Cycle path', 'Welcome', 'Budget');

const CHOICES = {
  members: {
    groupId: fc.constantFrom('green', 'blue', null),
    bodyIds: fc.subarray(['council', 'building']),
  },
  meetings: {
    bodyId: fc.constantFrom('council', 'building'),
    days: fc.constantFrom(...START_DAYS),
  },
  items: {
    parent: idIn('meetings'),
    isPublic: fc.boolean(),
    draftId: fc.option(idIn('drafts'), { freq: 2 }),
  },
  drafts: { title },
  papers: {
    parent: idIn('meetings', 'items', 'drafts', 'news'),
    wording: fc.nat(WORDINGS),
    isPublic: fc.boolean(),
  },
  news: { title },
  tasks: { documentId: idIn('papers'), usernames: fc.subarray(['anna', 'ben'], { minLength: 1 }) },
  decisions: {
    meetingId: idIn('meetings'),
    status: fc.constantFrom('open', 'done'),
    isPublic: fc.boolean(),
  },
};

const changeIn = (list) =>
  fc.record({
    list: fc.constant(list),
    id: idIn(list),
    choices:
      list === 'members'
        ? fc.record(CHOICES[list], { requiredKeys: [] })
        : fc.option(fc.record(CHOICES[list], { requiredKeys: [] })),
  });

/** New choices for some fields of one record, or its withdrawal. */
export const anyChange = fc.oneof(
  ...[...Object.keys(CHOICES), 'papers', 'papers', 'meetings'].map(changeIn),
);

/** The records whose parents and references still exist, as lists. */
function liveRecords(council) {
  const liveIds = new Set();
  const lists = [
    'members',
    'meetings',
    'drafts',
    'news',
    'items',
    'papers',
    'tasks',
    'decisions',
  ].map((list) => {
    const records = Object.entries(council[list])
      .filter(([, choices]) => choices)
      .map(([id, choices]) => ({ id, ...choices }))
      .filter(({ parent, documentId, meetingId }) =>
        [parent, documentId, meetingId].every((id) => !id || liveIds.has(id)),
      );
    for (const { id } of records) liveIds.add(id);
    return [list, records];
  });
  return { ...Object.fromEntries(lists), liveIds };
}

function toPublication(before, now) {
  /** The live records of a list as `describe` writes them, and those that this change withdraws. */
  function listed(list, parent, describe) {
    const inParent = (record) => record.parent === parent;
    const gone = before[list].filter(inParent).filter(({ id }) => !now.liveIds.has(id));
    return [
      ...now[list].filter(inParent).map(describe),
      ...gone.map(({ id }) => ({ id, withdrawn: true })),
    ];
  }
  const topLevel = (list, describe) => listed(list, undefined, describe);

  const documentsOf = (parent) =>
    listed('papers', parent, ({ id, wording, isPublic }) => ({
      id,
      title: `Paper ${id}`,
      pages: [`Wording ${wording}`],
      isPublic: isPublic || parent in FIRST.news,
    }));
  const itemsOf = (parent) =>
    listed('items', parent, ({ id, isPublic, draftId }, index) => ({
      id,
      number: index + 1,
      title: `Item ${id}`,
      isPublic,
      draftId: now.liveIds.has(draftId) ? draftId : null,
      documents: documentsOf(id),
    }));

  return {
    groups: ['green', 'blue'].map((id) => ({ id, name: id })),
    bodies: ['council', 'building'].map((id) => ({ id, name: id })),
    members: now.members.map(({ id, ...choices }) => ({ username: id, name: id, ...choices })),
    meetings: topLevel('meetings', ({ id, bodyId, days }) => ({
      id,
      bodyId,
      title: `Meeting ${id}`,
      start: START_BY_DAYS.get(days),
      documents: documentsOf(id),
      items: itemsOf(id),
    })),
    drafts: topLevel('drafts', (draft) => ({ ...draft, documents: documentsOf(draft.id) })),
    news: topLevel('news', (news) => ({
      ...news,
      publishedAt: START_BY_DAYS.get(-20),
      documents: documentsOf(news.id),
    })),
    tasks: topLevel('tasks', (task) => ({
      ...task,
      type: 'circulation',
      title: 'Vote',
      deadline: DEADLINE,
    })),
    decisions: topLevel('decisions', (decision) => ({ ...decision, decisionText: 'Build it' })),
  };
}

export async function startClerk(server) {
  let council = FIRST;
  let backup = null;
  let hasRestored = false;
  await server.publish(toPublication(liveRecords(council), liveRecords(council)));

  return {
    hasRestored: () => hasRestored,
    meetings: () => liveRecords(council).meetings,

    async change({ list, id, choices }) {
      const record = choices && { ...FIRST[list][id], ...council[list][id], ...choices };
      const changed = { ...council, [list]: { ...council[list], [id]: record } };
      try {
        await server.publish(toPublication(liveRecords(council), liveRecords(changed)));
        council = changed;
      } catch (error) {
        // The server rightly refuses to change what members have already voted on.
        if (!/answer/.test(error.message)) throw error;
      }
    },

    async backUp() {
      backup = { council, token: await server.backup() };
    },

    async restore() {
      await server.restore(backup.token);
      council = backup.council;
      hasRestored = true;
    },
  };
}
