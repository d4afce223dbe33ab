import { groupBy } from '@margenda/shared/groupBy.js';
import { PAPER } from './paperLists.js';

export async function listNews(sql) {
  const news = await sql.all('SELECT * FROM news ORDER BY publishedAt DESC');
  const papers = await sql.all(
    `SELECT ownerId, ${PAPER} FROM documentLists JOIN papers ON papers.id = documentId
     WHERE ownerType = 'news' ORDER BY position`,
  );
  const papersByNews = groupBy(papers, (paper) => paper.ownerId);
  return news.map((item) => ({ ...item, papers: papersByNews.get(item.id) ?? [] }));
}
