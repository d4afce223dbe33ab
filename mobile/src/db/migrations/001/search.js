/** Keeps a table's searchable text in shortTexts, whoever writes to that table. */
function shortTextTriggers(table, textOf) {
  const add = `INSERT INTO shortTexts (source, id, unfolded) VALUES ('${table}', new.id, ${textOf('new')});`;
  const removeOf = (row) => `DELETE FROM shortTexts WHERE source = '${table}' AND id = ${row}.id;`;
  return `
    CREATE TRIGGER ${table}Added AFTER INSERT ON ${table} BEGIN ${removeOf('new')} ${add} END;
    CREATE TRIGGER ${table}Changed AFTER UPDATE ON ${table}
      WHEN ${textOf('new')} IS NOT ${textOf('old')} BEGIN ${removeOf('old')} ${add} END;
    CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table} BEGIN ${removeOf('old')} END;`;
}

export const SEARCH_TABLES = `
-- The pages that have text. Ids rise as meetings get older, so the index gives the newest first.
CREATE TABLE pages (
  id INTEGER PRIMARY KEY,
  checksum TEXT NOT NULL,
  page INTEGER NOT NULL,
  folded TEXT NOT NULL,
  text TEXT NOT NULL,
  lines TEXT NOT NULL, -- JSON [[start, end, x, y, w, h], ...]
  UNIQUE (checksum, page)
);

-- Trigrams find a part of a compound word, which an index of words cannot.
CREATE VIRTUAL TABLE pageTrigrams USING fts5 (
  folded, content = '', contentless_delete = 1, detail = none, tokenize = 'trigram case_sensitive 1'
);
-- Left to itself, the index merges in bursts that hold up the screens. The app merges in steps.
INSERT INTO pageTrigrams (pageTrigrams, rank) VALUES ('automerge', 0);

-- Titles, references and notes. SQLite cannot fold them, so each waits in unfolded for the app.
CREATE TABLE shortTexts (
  source TEXT NOT NULL,
  id TEXT NOT NULL,
  folded TEXT,
  unfolded TEXT,
  PRIMARY KEY (source, id)
) WITHOUT ROWID;
CREATE INDEX unfoldedTexts ON shortTexts (source) WHERE unfolded IS NOT NULL;
${shortTextTriggers('items', (row) => `concat_ws(' ', ${row}.title, ${row}.decisionText)`)}
${shortTextTriggers('drafts', (row) => `concat_ws(' ', ${row}.reference, ${row}.title)`)}
${shortTextTriggers('documents', (row) => `${row}.title`)}
${shortTextTriggers('notes', (row) => `concat_ws(' ', ${row}.text, ${row}.quote)`)}

-- The meetings that a document belongs to: meetingDocuments, looked up from the other end.
CREATE VIEW documentPlaces AS
SELECT list.documentId, meetings.id AS meetingId, items.id AS itemId, meetings.start
FROM documentLists list
LEFT JOIN items ON (list.ownerType = 'item' AND items.id = list.ownerId)
  OR (list.ownerType = 'draft' AND items.draftId = list.ownerId)
JOIN meetings ON meetings.id = iif(list.ownerType = 'meeting', list.ownerId, items.meetingId);
`;
