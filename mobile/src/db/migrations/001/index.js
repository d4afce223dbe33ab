import { COUNCIL_TABLES } from './council.js';
import { OWN_WORK_TABLES } from './ownWork.js';
import { READING_TABLES } from './reading.js';
import { SEARCH_TABLES } from './search.js';

export const FIRST_SCHEMA = [COUNCIL_TABLES, OWN_WORK_TABLES, READING_TABLES, SEARCH_TABLES].join(
  '',
);
