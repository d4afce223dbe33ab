import { absoluteUrl } from './addresses.js';
import { FetchFailed } from './FetchFailed.js';

const MAX_OBJECTS = 500_000;
const MAX_PAGES_WITH_NOTHING_NEW = 20;

/** Some systems answer an empty list with a bare array, or with 404. */
async function readFirstPage(client, url) {
  try {
    const page = await client.getJson(url);
    return Array.isArray(page) ? { data: page, isBare: true } : page;
  } catch (error) {
    if (error.isGone) return { data: [], isNotFound: true };
    throw error;
  }
}

function nextUrlOf({ links, pagination }, url, visited) {
  const pagesLeft = (pagination?.totalPages ?? NaN) - (pagination?.currentPage ?? NaN);
  const next = links?.next ? absoluteUrl(String(links.next), url) : null;
  if (!next && pagesLeft > 0) throw new FetchFailed(url, 'ends its list before the last page');
  if (!visited.has(next)) return next;
  if (pagesLeft <= 0) return null;
  throw new FetchFailed(url, 'leads back to an earlier page of its list');
}

async function* pagesOf(client, firstUrl) {
  const visited = new Set();
  for (let url = firstUrl; url;) {
    const page = await (visited.size === 0 ? readFirstPage(client, url) : client.getJson(url));
    if (!Array.isArray(page?.data)) throw new FetchFailed(url, 'is not a page of an OParl list');
    visited.add(url);
    yield page;
    url = nextUrlOf(page, url, visited);
  }
}

/**
 * Reads a whole list, or throws `FetchFailed`. Gives its `objects` as `schema` reads them,
 * `hasGaps`: whether there are signs that it holds more, and `isCertain`: whether an object that
 * is not among them can be taken to be gone.
 */
export async function readList(client, url, schema, onPage) {
  const objects = new Map();
  const totals = [];
  let hasGaps = false;
  let isBareAndEmpty = false;
  let pagesWithNothingNew = 0;

  for await (const { data, pagination, isBare, isNotFound } of pagesOf(client, url)) {
    const countBefore = objects.size;
    for (const entry of data) {
      const { success, data: object } = schema.safeParse(entry);
      if (success) objects.set(object.key, object);
      else hasGaps = true;
    }
    if (isNotFound) hasGaps = true;
    if (isBare && data.length === 0) isBareAndEmpty = true;
    totals.push(Number(pagination?.totalElements));

    pagesWithNothingNew = objects.size > countBefore ? 0 : pagesWithNothingNew + 1;
    if (pagesWithNothingNew > MAX_PAGES_WITH_NOTHING_NEW) {
      throw new FetchFailed(url, 'keeps offering pages with nothing new');
    }
    if (objects.size > MAX_OBJECTS) {
      throw new FetchFailed(url, `lists more than ${MAX_OBJECTS.toLocaleString('en')} objects`);
    }
    onPage?.(objects.size);
  }

  // A deletion while the pages are read moves a later object onto a page that has been read.
  hasGaps ||= totals.some((total) => total > objects.size) || totals.at(-1) < totals[0];
  return { url, objects: [...objects.values()], hasGaps, isCertain: !hasGaps && !isBareAndEmpty };
}
