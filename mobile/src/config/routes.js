// The router decodes a parameter more than once, which would spoil an id that holds a percent
// sign. So percent signs travel as "~p", and tildes as "~t".
const pack = (value) => String(value).replaceAll('~', '~t').replaceAll('%', '~p');
const unpack = (value) => String(value).replaceAll('~p', '%').replaceAll('~t', '~');

function mapParams(params, convert) {
  const given = Object.entries(params).filter(([, value]) => value !== null && value !== undefined);
  return Object.fromEntries(given.map(([name, value]) => [name, convert(value)]));
}

const route =
  (pathname) =>
  (params = {}) => ({ pathname, params: mapParams(params, pack) });

export const unpackParams = (params) => mapParams(params, unpack);

/** The address of every screen, with the parameters that it takes. */
export const ROUTES = {
  home: route('/'),
  meetings: route('/meetings'),
  /** `{ meetingId }` */
  agenda: route('/agenda'),
  /** `{ itemId }` */
  item: route('/item'),
  /** `{ documentId }`, among the papers of `{ meetingId }` or `{ newsId }`, at `{ page, query, noteId }` */
  viewer: route('/viewer'),
  search: route('/search'),
  newDocuments: route('/new-documents'),
  workflows: route('/workflows'),
  /** `{ taskId }` */
  task: route('/task'),
  notes: route('/notes'),
  news: route('/news'),
  decisions: route('/decisions'),
  online: route('/online'),
  /** `{ linkId }` */
  onlinePage: route('/online-page'),
  waiting: route('/waiting'),
  settings: route('/settings'),
  meetingFilter: route('/meeting-filter'),
};
