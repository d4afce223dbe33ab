export const listLinks = (sql) => sql.all('SELECT * FROM links ORDER BY label COLLATE NOCASE');

export const readLink = (sql, id) => sql.get('SELECT * FROM links WHERE id = ?', [id]);
