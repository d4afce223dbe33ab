// What the server's answers must look like before anything is stored or removed. The checks are
// plain functions, since a first sync runs them on tens of thousands of records without a JIT.
import { AppError } from './AppError.js';

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;
const CHECKSUM = /^[0-9a-f]{64}$/;

const text = (value) => typeof value === 'string';
const flag = (value) => typeof value === 'boolean';
const number = Number.isFinite;
const count = (value) => Number.isSafeInteger(value) && value >= 0;
const positive = (value) => number(value) && value > 0;
const instant = (value) => text(value) && INSTANT.test(value) && number(Date.parse(value));
// It becomes the name of a file.
const checksum = (value) => text(value) && CHECKSUM.test(value);
const object = (value) => typeof value === 'object' && value !== null;

const optional = (fits) => (value) => value === null || value === undefined || fits(value);
const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);

function shape(fields) {
  const names = Object.keys(fields);
  return (value) => object(value) && names.every((name) => fields[name](value[name]));
}

const records = (fields) => listOf(shape({ id: text, ...fields }));
const documentIds = listOf(text);

const note = shape({
  id: text,
  documentId: text,
  documentChecksum: checksum,
  page: count,
  type: text,
  rect: optional(shape({ x: number, y: number, w: number, h: number })),
  quote: optional(text),
  color: text,
  text,
  shared: flag,
  sharedAt: optional(instant),
  deleted: flag,
  conflict: flag,
  createdAt: instant,
  updatedAt: instant,
  edits: (value) => object(value) && Object.values(value).every(count),
  authorId: text,
  authorName: text,
});

const task = shape({
  id: text,
  type: text,
  title: text,
  documentId: optional(text),
  deadline: instant,
  state: text,
  response: optional(text),
  comment: optional(text),
  answeredAt: optional(instant),
});

export const isSyncPage = shape({
  bodies: records({ name: text, isMember: flag }),
  meetings: records({
    bodyId: optional(text),
    title: text,
    start: instant,
    end: optional(instant),
    location: optional(text),
    status: text,
    updatedAt: instant,
    documentIds,
  }),
  items: records({
    meetingId: text,
    number: optional(text),
    title: text,
    isPublic: flag,
    draftId: optional(text),
    decisionText: optional(text),
    order: count,
    documentIds,
  }),
  drafts: records({
    reference: optional(text),
    title: text,
    deliberations: listOf(shape({ bodyName: text, date: optional(text), result: optional(text) })),
    documentIds,
  }),
  documents: records({
    parentType: optional(text),
    parentId: optional(text),
    kind: text,
    title: text,
    pageCount: count,
    sizeBytes: count,
    checksum,
    publishedAt: instant,
    isPublic: flag,
  }),
  decisions: records({
    meetingId: optional(text),
    meetingTitle: optional(text),
    meetingStart: optional(instant),
    decisionText: text,
    status: text,
    dueDate: optional(text),
    isPublic: flag,
  }),
  news: records({ title: text, body: optional(text), publishedAt: instant, documentIds }),
  tasks: listOf(task),
  links: records({ label: text, url: text, minServerVersion: optional(text) }),
  notes: listOf(note),
  removed: records({ type: text }),
  full: flag,
  hasMore: flag,
  progress: optional(number),
  cursor: text,
  serverTime: instant,
  serverVersion: text,
  groupId: optional(text),
  groupName: optional(text),
});

const line = (value) =>
  object(value) && number(value.start + value.end + value.x + value.y + value.w + value.h);

export const isPagesReply = shape({
  checksum,
  pages: listOf(shape({ width: positive, height: positive, text, lines: listOf(line) })),
});

export const carriesNote = (id) => (reply) => note(reply?.note) && reply.note.id === id;
export const carriesTask = (id) => (reply) => task(reply?.task) && reply.task.id === id;

/** Returns the reply if it `fits`. Whatever sent another one was not the council's server. */
export function checked(state, reply, fits) {
  if (fits(reply)) return reply;
  state.connection.set({ isReachable: false });
  throw new AppError('unreachable');
}
