// Who sees what. A council becomes feed entries, and an entry is a list of parts: the records that
// travel together, each with its audiences. The first part is the entry's own record.
import { EVERYONE, bodyAudience, memberAudience } from './audiences.js';
import { byId } from './council.js';

const PUBLIC = { isPublic: true, insiders: [] };
const UNSEEN = { isPublic: false, insiders: [] };

/** A scope says whether something is public, and whose it is if not. */
const audiencesIn = ({ isPublic, insiders }) => (isPublic ? [EVERYONE] : insiders);

const part = (list, scope, record) => ({ list, audiences: audiencesIn(scope), record });

const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/** A record that lists documents, followed by those documents. */
function withDocuments({ list, type, scope, record, documents }) {
  const documentParts = documents.map((document) => {
    const isPublic = scope.isPublic && document.isPublic !== false;
    return part(
      'documents',
      { ...scope, isPublic },
      {
        ...pick(document, ['id', 'kind', 'title', 'pageCount', 'sizeBytes', 'checksum']),
        publishedAt: document.publishedAt,
        parentType: type,
        parentId: record.id,
        isPublic,
      },
    );
  });
  const documentIds = documents.map(({ id }) => id);
  return [part(list, scope, { ...record, documentIds }), ...documentParts];
}

/** Nobody is inside a meeting that was withdrawn, or whose body was. */
const insidersOf = (meeting, bodies) =>
  bodies.has(meeting?.bodyId) ? [bodyAudience(meeting.bodyId)] : [];

/** A draft is public once a public item names it, and belongs to every body that deals with it. */
function findDraftScopes(meetings, bodies) {
  const scopes = new Map();
  for (const meeting of meetings) {
    for (const item of meeting.items.filter(({ draftId }) => draftId)) {
      const scope = scopes.get(item.draftId) ?? UNSEEN;
      scopes.set(item.draftId, {
        isPublic: scope.isPublic || item.isPublic,
        insiders: [...new Set([...scope.insiders, ...insidersOf(meeting, bodies)])].sort(),
      });
    }
  }
  return scopes;
}

function draftParts(draft, scope = UNSEEN) {
  const deliberations = draft.deliberations.map((step) =>
    pick(step, ['bodyName', 'date', 'result']),
  );
  const record = { ...pick(draft, ['id', 'reference', 'title']), deliberations };
  return withDocuments({
    list: 'drafts',
    type: 'draft',
    scope,
    record,
    documents: draft.documents,
  });
}

function meetingParts(meeting, bodies, partsByDraft) {
  const insiders = insidersOf(meeting, bodies);
  const own = withDocuments({
    list: 'meetings',
    type: 'meeting',
    scope: { isPublic: true, insiders },
    record: {
      ...pick(meeting, ['id', 'title', 'start', 'end', 'location', 'status']),
      bodyId: bodies.has(meeting.bodyId) ? meeting.bodyId : null,
    },
    documents: meeting.documents,
  });
  const items = meeting.items.flatMap((item) =>
    withDocuments({
      list: 'items',
      type: 'item',
      scope: { isPublic: item.isPublic, insiders },
      record: {
        ...pick(item, ['id', 'number', 'title', 'isPublic', 'decisionText']),
        meetingId: meeting.id,
        draftId: partsByDraft.has(item.draftId) ? item.draftId : null,
      },
      documents: item.documents,
    }),
  );
  const draftIds = new Set(meeting.items.map((item) => item.draftId));
  return [...own, ...items, ...[...draftIds].flatMap((id) => partsByDraft.get(id) ?? [])];
}

function newsParts(news) {
  const record = pick(news, ['id', 'title', 'body', 'publishedAt']);
  const { documents } = news;
  return withDocuments({ list: 'news', type: 'news', scope: PUBLIC, record, documents });
}

function decisionParts(decision, meeting, bodies) {
  const scope = { isPublic: decision.isPublic, insiders: insidersOf(meeting, bodies) };
  return [
    part('decisions', scope, {
      ...pick(decision, ['id', 'decisionText', 'status', 'dueDate', 'isPublic']),
      meetingId: meeting?.id ?? null,
      meetingTitle: meeting?.title ?? null,
      meetingStart: meeting?.start ?? null,
    }),
  ];
}

function taskParts(task, documentPart) {
  const audiences = [...new Set(task.usernames)].map(memberAudience);
  const record = {
    ...pick(task, ['id', 'type', 'title', 'deadline']),
    documentId: documentPart ? task.documentId : null,
  };
  const own = { list: 'tasks', audiences, record };
  return documentPart ? [own, { ...documentPart, audiences }] : [own];
}

const documentPartsIn = (partLists) => partLists.flat().filter(({ list }) => list === 'documents');

/** A document may be fetched by all who are sent it, through its parent or through a task. */
function listDocumentAccess(documentParts) {
  const documents = new Map();
  for (const { record, audiences } of documentParts) {
    const { id, checksum } = record;
    const earlier = documents.get(id)?.audiences ?? [];
    documents.set(id, { id, checksum, audiences: [...new Set([...earlier, ...audiences])].sort() });
  }
  return [...documents.values()];
}

/** Works out what travels to tablets, and who may fetch each document. */
export function buildFeed(council) {
  const entriesOf = (type, records, partsOf) =>
    records.map((record) => ({
      type,
      id: record.id,
      start: record.start ?? null,
      parts: partsOf(record),
    }));
  const partListsOf = (entries) => entries.map((entry) => entry.parts);

  const bodies = byId(council.bodies);
  const meetings = byId(council.meetings);
  const draftScopes = findDraftScopes(council.meetings, bodies);
  const partsByDraft = new Map(
    council.drafts.map((draft) => [draft.id, draftParts(draft, draftScopes.get(draft.id))]),
  );
  const parents = [
    ...entriesOf('meeting', council.meetings, (one) => meetingParts(one, bodies, partsByDraft)),
    ...entriesOf('news', council.news, newsParts),
  ];
  const documentParts = documentPartsIn([...partsByDraft.values(), ...partListsOf(parents)]);
  const partByDocument = new Map(documentParts.map((one) => [one.record.id, one]));
  const tasks = entriesOf('task', council.tasks, (task) =>
    taskParts(task, partByDocument.get(task.documentId)),
  );

  const entries = [
    ...entriesOf('body', council.bodies, (body) => [
      part('bodies', PUBLIC, pick(body, ['id', 'name'])),
    ]),
    ...entriesOf('link', council.links, (link) => [
      part('links', PUBLIC, pick(link, ['id', 'label', 'url', 'minServerVersion'])),
    ]),
    ...parents,
    ...tasks,
    ...entriesOf('decision', council.decisions, (decision) =>
      decisionParts(decision, meetings.get(decision.meetingId), bodies),
    ),
  ];
  const documents = listDocumentAccess([...documentParts, ...documentPartsIn(partListsOf(tasks))]);
  return { entries, documents };
}
