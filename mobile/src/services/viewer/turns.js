// A paper's turns are `{ all, pages }`: quarter turns clockwise, and the pages that differ.

export const turnsOf = (turns, page) => turns.pages[page] ?? turns.all;

export const turnPage = (turns, page) => ({
  all: turns.all,
  pages: { ...turns.pages, [page]: (turnsOf(turns, page) + 1) % 4 },
});

export const turnAllLike = (turns, page) => ({ all: turnsOf(turns, page), pages: {} });
