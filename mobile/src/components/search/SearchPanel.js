import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSearch } from '../../hooks/useSearch.js';
import { SEARCH_TYPES } from '../../services/search/search.js';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../services/search/terms.js';
import { Button } from '../common/Button.js';
import { Chips } from '../common/Chips.js';
import { ColumnSections } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { Loaded } from '../common/Loaded.js';
import { TextField } from '../common/TextField.js';
import { SearchResult } from './SearchResult.js';
import { UnsearchableNotice } from './UnsearchableNotice.js';

function NoResults({ query }) {
  const { t } = useTranslation();
  const state = query.trim().length < MIN_QUERY_LENGTH ? 'start' : 'nothing';
  return (
    <EmptyState
      icon="search"
      message={t(`search.${state}.message`, { query })}
      hint={t(`search.${state}.hint`)}
    />
  );
}

/** The search field with its results: of everything, or of the meeting that is given. */
export function SearchPanel({ meetingId, onOpen }) {
  const { t } = useTranslation();
  const { query, setQuery, type, setType, result, showMore } = useSearch(meetingId);
  const sections = (result.data?.groups ?? []).map(({ name, results, hasMore }) => ({
    key: name,
    title: t(`search.groups.${name}`, { found: `${results.length}${hasMore ? '+' : ''}` }),
    data: results,
    hasMore,
  }));

  function open(found) {
    Keyboard.dismiss();
    const isInPageText = Boolean(found.page) && !found.noteId;
    onOpen({ ...found, query: isInPageText ? result.data.query : undefined });
  }

  return (
    <ColumnSections
      sections={sections}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <SearchResult result={item} terms={result.data.terms} onOpen={open} />
      )}
      renderSectionFooter={({ section }) =>
        section.hasMore ? (
          <Button
            kind="secondary"
            label={t('search.showMore')}
            onPress={() => showMore(section.key)}
          />
        ) : null
      }
      ListHeaderComponent={
        <>
          <TextField
            label={t(meetingId ? 'search.inMeeting' : 'search.everywhere')}
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_QUERY_LENGTH}
            enterKeyHint="search"
            clearButtonMode="while-editing"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
          <Chips
            values={SEARCH_TYPES}
            selected={type}
            onSelect={setType}
            labelOf={(value) => t(`search.types.${value}`)}
          />
          <UnsearchableNotice meetingId={meetingId} />
        </>
      }
      ListEmptyComponent={
        <Loaded result={result}>{(data) => <NoResults query={data.query} />}</Loaded>
      }
    />
  );
}
