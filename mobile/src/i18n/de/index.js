import account from './account.js';
import common from './common.js';
import council from './council.js';
import errors from './errors.js';
import notes from './notes.js';
import online from './online.js';
import push from './push.js';
import search from './search.js';
import settings from './settings.js';
import status from './status.js';
import viewer from './viewer.js';
import workflows from './workflows.js';

export const de = {
  account,
  common,
  council,
  errors,
  notes,
  online,
  push,
  search,
  settings,
  status,
  viewer,
  workflows,
};
