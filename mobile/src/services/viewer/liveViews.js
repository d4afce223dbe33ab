import { nextWish } from './budget.js';

// The library says when a file has loaded, but not when its page is drawn.
const DRAWING_MS = 300;
// A view that never answers holds up the others for no longer than this.
const PATIENCE_MS = 2000;
// The app has locked, or the file is already being fetched again. Neither is the paper's fault.
const PASSING_ERRORS = ['cancelled', 'document_missing'];

/**
 * Decides which pages and thumbnails have a live view, and mounts them one at a time.
 * A wish is `{ slot, fileKey, checksum, page, width, height, isLarge }`; a view adds `id` and `uri`.
 */
export function createLiveViews({ clock, openFile, onFailure }) {
  const listeners = new Set();
  const files = new Map();
  const timers = new Set();
  let wanted = { pages: [], thumbnails: [], pace: 'rest', isStripAtRest: true };
  let views = [];
  let loading = null;
  let viewCount = 0;

  function after(delay, callback) {
    const cancel = clock.after(delay, () => {
      timers.delete(cancel);
      callback();
    });
    timers.add(cancel);
  }

  // Decrypting a large file takes a while, during which the views of other files go ahead.
  function open({ fileKey, checksum }) {
    const file = { uri: null };
    files.set(fileKey, file);
    openFile(checksum).then(
      (uri) => {
        file.uri = uri;
        update();
      },
      (error) => {
        if (files.get(fileKey) !== file) return;
        if (PASSING_ERRORS.includes(error.code)) files.delete(fileKey);
        else onFailure(fileKey, error);
      },
    );
  }

  function dropUnwanted() {
    const wishes = [...wanted.pages, ...wanted.thumbnails];
    views = views.filter((view) => wishes.some(({ slot }) => slot === view.slot));
    for (const key of files.keys()) {
      if (!wishes.some(({ fileKey }) => fileKey === key)) files.delete(key);
    }
  }

  function mountNext() {
    if (wanted.pace === 'fast') return;
    const isAtRest = wanted.pace === 'rest';
    const wishes = wanted.pages.concat(isAtRest && wanted.isStripAtRest ? wanted.thumbnails : []);
    for (const wish of wishes) if (!files.has(wish.fileKey)) open(wish);
    if (views.includes(loading)) return;

    const ready = wishes.filter(({ fileKey }) => files.get(fileKey).uri);
    const wish = nextWish(ready, views, { isAtRest });
    if (!wish) return;
    viewCount += 1;
    const view = { ...wish, id: viewCount, uri: files.get(wish.fileKey).uri };
    views = [...views, view];
    loading = view;
    after(PATIENCE_MS, () => stopWaitingFor(view));
  }

  function update() {
    dropUnwanted();
    mountNext();
    listeners.forEach((listener) => listener());
  }

  function stopWaitingFor(view) {
    if (loading !== view) return;
    loading = null;
    update();
  }

  function drop(isDropped) {
    views = views.filter((view) => !isDropped(view));
    update();
  }

  function want(changes) {
    wanted = { ...wanted, ...changes };
    update();
  }

  return {
    want,

    /** A slot's views, oldest first: one, or two while a sharper one is swapped in. */
    viewsIn: (slot) => views.filter((view) => view.slot === slot),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    onLoad(view) {
      if (!views.includes(view)) return;
      after(DRAWING_MS, () => drop(({ slot, id }) => slot === view.slot && id < view.id));
      stopWaitingFor(view);
    },

    onError(view) {
      if (views.includes(view)) onFailure(view.fileKey, null);
    },

    /** Drops every view and forgets the files, whose plain copies are about to be removed. */
    clear() {
      timers.forEach((cancel) => cancel());
      timers.clear();
      want({ pages: [], thumbnails: [] });
    },
  };
}
