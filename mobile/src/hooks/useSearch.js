import { useState } from 'react';
import { FIRST_LIMITS, search } from '../services/search/search.js';
import { useSettled } from './useSettled.js';
import { useStored } from './useStored.js';

const TYPING_PAUSE = 150;
const MORE_RESULTS = 50;

/** What the member has typed and chosen, with its result. */
export function useSearch(meetingId) {
  const [query, setQuery] = useState('');
  const [type, setType] = useState('all');
  const [limits, setLimits] = useState(FIRST_LIMITS);
  const settledQuery = useSettled(query, TYPING_PAUSE);

  return {
    query,
    type,
    result: useStored(search, { query: settledQuery, type, meetingId, limits }),
    setType,
    setQuery(text) {
      setQuery(text);
      setLimits(FIRST_LIMITS);
    },
    showMore: (group) => setLimits({ ...limits, [group]: limits[group] + MORE_RESULTS }),
  };
}
