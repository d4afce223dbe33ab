export const OWN_WORK_TABLES = `
CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  documentId TEXT NOT NULL,
  documentChecksum TEXT NOT NULL,
  documentTitle TEXT, -- of a public paper that retention has removed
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
CREATE INDEX unsentNotes ON notes (syncState) WHERE syncState <> 'synced';

-- Tasks as the server has them.
CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  documentId TEXT,
  deadline TEXT NOT NULL,
  state TEXT NOT NULL, -- open, done or expired
  response TEXT,
  comment TEXT,
  answeredAt TEXT,
  isWithdrawn INTEGER NOT NULL DEFAULT 0 -- kept until the member knows what became of their answer
);
CREATE INDEX tasksByDocument ON tasks (documentId);

-- Answers given on this tablet. They are kept apart from the tasks, which a sync overwrites.
CREATE TABLE answers (
  taskId TEXT PRIMARY KEY,
  response TEXT NOT NULL,
  comment TEXT,
  documentChecksum TEXT NOT NULL,
  state TEXT NOT NULL, -- pending, accepted or refused
  refusal TEXT,        -- the server's error code
  needsAttention INTEGER NOT NULL DEFAULT 0
);

-- What the member has typed for an answer that they have not given yet.
CREATE TABLE typedComments (
  taskId TEXT PRIMARY KEY REFERENCES tasks (id) ON DELETE CASCADE,
  typedComment TEXT NOT NULL
);

CREATE VIEW memberTasks AS
SELECT id, type, title, documentId, deadline,
  CASE
    WHEN answers.state = 'pending' THEN 'pendingUpload'
    WHEN tasks.state = 'done' THEN 'done'
    WHEN refusal NOT IN ('deadline_passed', 'already_answered') THEN 'rejectedByServer'
    ELSE tasks.state
  END AS state,
  iif(tasks.state = 'done' AND answers.state IS NOT 'pending', tasks.response, answers.response) AS response,
  iif(tasks.state = 'done' AND answers.state IS NOT 'pending', tasks.comment, answers.comment) AS comment,
  refusal,
  coalesce(needsAttention, 0) AS needsAttention
FROM tasks LEFT JOIN answers ON taskId = id;
`;
