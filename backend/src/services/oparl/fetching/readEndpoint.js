import { BODY, MEETING, ORGANIZATION, PAPER } from '../mapping/objects.js';
import { FetchFailed } from './FetchFailed.js';
import { readList } from './readList.js';

const MAX_UNLISTED_ORGANIZATIONS = 500;

/** The councils behind the address of an OParl System, of its list of Bodies or of one Body. */
export async function readCouncils(client, url) {
  const start = await client.getJson(url);
  const single = BODY.safeParse(start).data;
  if (single?.meeting && single.paper) return [single];

  const listUrl = Array.isArray(start?.data) ? url : start?.body;
  const list = typeof listUrl === 'string' ? await readList(client, listUrl, BODY) : null;
  const councils = list?.objects.filter((body) => !body.deleted && body.meeting) ?? [];
  if (councils.length === 0) {
    throw new FetchFailed(url, 'offers no council. An OParl address usually ends in /system.');
  }
  return councils;
}

/** Lists leave out some dissolved committees, which still answer at their own address. */
async function readUnlistedOrganizations(client, listed, meetings) {
  const listedKeys = new Set(listed.map(({ key }) => key));
  const references = meetings.flatMap((meeting) => meeting.organization.slice(0, 1));
  const urls = new Set(references.filter(({ key }) => !listedKeys.has(key)).map(({ id }) => id));

  const found = [];
  for (const id of [...urls].slice(0, MAX_UNLISTED_ORGANIZATIONS)) {
    try {
      found.push(ORGANIZATION.parse({ ...(await client.getJson(id)), id }));
    } catch (error) {
      // The mapping reports each meeting whose organization stays unknown.
      if (!(error instanceof FetchFailed)) throw error;
    }
  }
  return found;
}

/**
 * A council's three lists, one request at a time. They are always read whole, since systems
 * change objects without moving `modified`, and some ignore `modified_since`.
 */
export async function readLists(client, council, onPage) {
  const read = (name, schema) =>
    council[name]
      ? readList(client, council[name], schema, (count) => onPage?.({ name, count }))
      : { url: council.id, objects: [], isCertain: false };

  const organizations = await read('organization', ORGANIZATION);
  const meetings = await read('meeting', MEETING);
  const papers = await read('paper', PAPER);
  const unlisted = await readUnlistedOrganizations(client, organizations.objects, meetings.objects);
  organizations.objects.push(...unlisted);
  return { organizations, meetings, papers };
}
