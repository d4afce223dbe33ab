export const OWN_WORK_TABLES = `
CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  documentId TEXT NOT NULL,
  documentChecksum TEXT NOT NULL,
  page INTEGER NOT NULL,
  type TEXT NOT NULL,
  rect TEXT, -- JSON
  quote TEXT,
  color TEXT NOT NULL,
  text TEXT NOT NULL,
  shared INTEGER NOT NULL,
  sharedAt TEXT,
  deleted INTEGER NOT NULL,
  conflict INTEGER NOT NULL, -- the kept copy of a text that lost a conflict
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  edits TEXT NOT NULL, -- JSON
  authorId TEXT NOT NULL,
  authorName TEXT NOT NULL,
  isOwn INTEGER NOT NULL,
  syncState TEXT NOT NULL, -- local, synced or refused
  refusal TEXT             -- the server's error code
);
CREATE INDEX notesByDocument ON notes (documentId);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  documentId TEXT,
  deadline TEXT NOT NULL,
  response TEXT,
  comment TEXT,
  answeredAt TEXT
);
`;
