export const SEARCH_TABLES = `
CREATE TABLE pages (
  checksum TEXT NOT NULL,
  page INTEGER NOT NULL,
  text TEXT NOT NULL,
  lines TEXT NOT NULL, -- JSON
  PRIMARY KEY (checksum, page)
);
`;
