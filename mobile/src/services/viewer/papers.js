/** The paper that a link or a search result means. It may name a document, an item or both. */
export function findPaper(papers, { documentId, itemId }) {
  const candidates = papers.filter((paper) =>
    documentId ? paper.documentId === documentId : paper.itemId === itemId,
  );
  return candidates.find((paper) => paper.itemId === itemId) ?? candidates[0];
}

/** What has become of a paper in a newer list: 'withdrawn', 'replaced' or null. */
export function fateOf(paper, papers) {
  const now = findPaper(papers, paper);
  if (!now) return 'withdrawn';
  return paper.checksum && now.checksum && paper.checksum !== now.checksum ? 'replaced' : null;
}

/** Where to read on if a paper has left its place: at its new one, or at the next that remains. */
export function successorOf(paper, oldPapers, papers) {
  const byKey = new Map(papers.map((kept) => [kept.key, kept]));
  const next = oldPapers.slice(oldPapers.indexOf(paper)).find(({ key }) => byKey.has(key));
  return findPaper(papers, paper) ?? byKey.get(next?.key) ?? papers.at(-1);
}
