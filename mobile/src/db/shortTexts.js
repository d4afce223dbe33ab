import { insertRows } from './batches.js';

export function listUnfoldedTexts(sql, limit) {
  return sql.all(
    'SELECT source, id, unfolded FROM shortTexts INDEXED BY unfoldedTexts WHERE unfolded IS NOT NULL LIMIT ?',
    [limit],
  );
}

export function storeFoldedTexts(sql, texts) {
  return insertRows(
    sql,
    texts.map(({ source, id, folded }) => [source, id, folded]),
    (values) => `INSERT OR REPLACE INTO shortTexts (source, id, folded) VALUES ${values}`,
  );
}
