import { useTranslation } from 'react-i18next';
import { SECTIONS } from '../../config/sections.js';
import { joinDetails } from '../../i18n/formats.js';
import { ColumnSections } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { Loaded } from '../common/Loaded.js';
import { itemLabelOf } from '../viewer/headingOf.js';
import { NoteCard } from './NoteCard.js';

function sectionsOf(t, papers, { byDocument, liftedId }) {
  // A paper that stands under two items has its notes listed once.
  const titles = new Map(
    papers.map((paper) => [paper.documentId, joinDetails(itemLabelOf(t, paper), paper.title)]),
  );
  const isLifted = ({ id }) => id === liftedId;
  const lifted = {
    key: '',
    title: t('notes.selected'),
    data: [...byDocument.values()].flat().filter(isLifted),
  };
  const others = [...titles].map(([documentId, title]) => ({
    key: documentId,
    title,
    data: (byDocument.get(documentId) ?? []).filter((note) => !isLifted(note)),
  }));
  return [lifted, ...others].filter(({ data }) => data.length > 0);
}

export function NoNotes() {
  const { t } = useTranslation();
  return <EmptyState {...SECTIONS.notes} message={t('notes.none')} hint={t('notes.noneHint')} />;
}

/** Own and shared notes on all the papers in the viewer, in reading order. */
export function NotesPanel({ papers, noteTaking, follow }) {
  const { t } = useTranslation();

  function show(note) {
    noteTaking.select(note);
    follow({ documentId: note.documentId, noteId: note.id });
  }

  const renderNote = ({ item: note }) => (
    <NoteCard
      note={note}
      isSelected={note.id === noteTaking.selectedId}
      onOpen={() => show(note)}
      onEdit={() => noteTaking.editing.edit(note)}
    />
  );

  return (
    <Loaded result={noteTaking.result}>
      {() => (
        <ColumnSections
          sections={sectionsOf(t, papers, noteTaking)}
          renderItem={renderNote}
          ListEmptyComponent={NoNotes}
        />
      )}
    </Loaded>
  );
}
