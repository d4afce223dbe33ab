export const READING_TABLES = `
-- Where each document was left.
CREATE TABLE bookmarks (
  documentId TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  fraction REAL NOT NULL,   -- this far down the page
  screenShare REAL NOT NULL -- lay this far down the screen
);

-- The member's rotation of a document, in quarter turns clockwise.
CREATE TABLE pageTurns (
  documentId TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
  checksum TEXT NOT NULL, -- another version has other pages, and starts upright
  turns TEXT NOT NULL     -- JSON { all, pages: { page: turns } }
);
`;
