// Instants are ISO 8601 texts in UTC, so they sort and compare as text.
export const COUNCIL_TABLES = `
CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE TABLE bodies (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  isMember INTEGER NOT NULL,
  selected INTEGER NOT NULL DEFAULT 1
);

CREATE TABLE meetings (
  id TEXT PRIMARY KEY,
  bodyId TEXT,
  title TEXT NOT NULL,
  start TEXT NOT NULL,
  "end" TEXT,
  location TEXT,
  status TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE INDEX meetingsByStart ON meetings (start);

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  meetingId TEXT NOT NULL,
  number TEXT,
  title TEXT NOT NULL,
  isPublic INTEGER NOT NULL,
  draftId TEXT,
  decisionText TEXT,
  position INTEGER NOT NULL
);
CREATE INDEX itemsByMeeting ON items (meetingId, position);
CREATE INDEX itemsByDraft ON items (draftId);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  reference TEXT,
  title TEXT NOT NULL,
  deliberations TEXT NOT NULL -- JSON
);

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  parentType TEXT,
  parentId TEXT,
  kind TEXT NOT NULL,
  title TEXT NOT NULL,
  pageCount INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL,
  checksum TEXT NOT NULL, -- the published version
  storedChecksum TEXT,    -- the version that can be read on this tablet
  isPublic INTEGER NOT NULL,
  publishedAt TEXT NOT NULL,
  novelty TEXT,           -- 'new' or 'replaced', until the member has seen it
  seenAt TEXT
);
CREATE INDEX documentsByChecksum ON documents (checksum);
CREATE INDEX documentsByStoredChecksum ON documents (storedChecksum);
-- Only its condition matters. With few different keys, new rows go to its end, which is cheap.
CREATE INDEX unreadyDocuments ON documents (isPublic) WHERE storedChecksum IS NOT checksum;
CREATE INDEX unseenDocuments ON documents (novelty) WHERE novelty IS NOT NULL;

-- Which meeting, item, draft or news item lists which documents, in reading order.
CREATE TABLE documentLists (
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  position INTEGER NOT NULL,
  documentId TEXT NOT NULL,
  PRIMARY KEY (ownerType, ownerId, position)
) WITHOUT ROWID;
CREATE INDEX documentListsByDocument ON documentLists (documentId);

CREATE TRIGGER meetingLeaves AFTER DELETE ON meetings BEGIN
  DELETE FROM items WHERE meetingId = old.id;
  DELETE FROM documentLists WHERE ownerType = 'meeting' AND ownerId = old.id;
END;
CREATE TRIGGER itemLeaves AFTER DELETE ON items BEGIN
  DELETE FROM documentLists WHERE ownerType = 'item' AND ownerId = old.id;
END;
CREATE TRIGGER draftLeaves AFTER DELETE ON drafts BEGIN
  DELETE FROM documentLists WHERE ownerType = 'draft' AND ownerId = old.id;
END;

CREATE TABLE files (
  checksum TEXT PRIMARY KEY,
  state TEXT NOT NULL, -- none, queued, downloading, done or failed
  isEncrypted INTEGER NOT NULL DEFAULT 0,
  sizeBytes INTEGER,   -- once done
  pageSizes TEXT       -- JSON [[width, height], ...] in points, once done
);
CREATE INDEX filesByState ON files (state, checksum);

CREATE TABLE decisions (
  id TEXT PRIMARY KEY,
  meetingId TEXT,
  meetingTitle TEXT,
  meetingStart TEXT,
  decisionText TEXT NOT NULL,
  status TEXT NOT NULL,
  dueDate TEXT,
  isPublic INTEGER NOT NULL
);

CREATE TABLE news (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  body TEXT,
  publishedAt TEXT NOT NULL
);
CREATE TRIGGER newsLeaves AFTER DELETE ON news BEGIN
  DELETE FROM documentLists WHERE ownerType = 'news' AND ownerId = old.id;
END;

CREATE TABLE links (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  url TEXT NOT NULL,
  minServerVersion TEXT
);

-- What the tablet had when a full pass began, less what the pass has mentioned so far.
CREATE TABLE unmentioned (
  list TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (list, id)
) WITHOUT ROWID;

-- A document with the state of its file.
CREATE VIEW papers AS
SELECT documents.*,
  coalesce(files.state, 'none') AS downloadState,
  storedChecksum IS documents.checksum AS isReady,
  coalesce(storedChecksum <> documents.checksum, 0) AS isOutdated
FROM documents LEFT JOIN files ON files.checksum = documents.checksum;

-- Every document of a meeting. Reading order is itemPosition, section, position.
-- CROSS JOIN makes SQLite start from the items, and not read every list.
CREATE VIEW meetingDocuments AS
SELECT ownerId AS meetingId, NULL AS itemId, -1 AS itemPosition, 0 AS section, position, documentId
FROM documentLists WHERE ownerType = 'meeting'
UNION ALL
SELECT meetingId, items.id, items.position, 1, list.position, documentId
FROM items CROSS JOIN documentLists list ON ownerType = 'draft' AND ownerId = items.draftId
UNION ALL
SELECT meetingId, items.id, items.position, 2, list.position, documentId
FROM items CROSS JOIN documentLists list ON ownerType = 'item' AND ownerId = items.id;
`;
