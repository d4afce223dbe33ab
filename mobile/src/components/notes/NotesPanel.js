import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/formats.js';
import { ColumnSections } from '../common/Column.js';
import { Loaded } from '../common/Loaded.js';
import { itemLabelOf } from '../viewer/headingOf.js';
import { NoNotes } from './NoNotes.js';
import { NoteCard } from './NoteCard.js';

function sectionsOf(t, papers, { byDocument, liftedId }, leadingId) {
  // A paper that stands under two items has its notes listed once.
  const titles = new Map(
    papers.map((paper) => [paper.documentId, joinDetails(itemLabelOf(t, paper), paper.title)]),
  );
  const isLifted = ({ id }) => id === liftedId;
  const lifted = {
    key: 'lifted',
    title: t('notes.selected'),
    data: [...byDocument.values()].flat().filter(isLifted),
  };
  const others = [...new Set([leadingId, ...titles.keys()])].map((documentId) => ({
    key: `paper ${documentId}`,
    title: titles.get(documentId),
    data: (byDocument.get(documentId) ?? []).filter((note) => !isLifted(note)),
  }));
  return [lifted, ...others].filter(({ data }) => data.length > 0);
}

/** The paper whose notes come first. It follows the reader, but not a tap in the list itself. */
function useLeadingDocument({ documentId }, { byDocument, selectedId }) {
  const [leadingId, setLeadingId] = useState(documentId);
  const notes = byDocument.get(documentId);
  if (leadingId !== documentId && notes?.every(({ id }) => id !== selectedId)) {
    setLeadingId(documentId);
  }
  return leadingId;
}

/** Own and shared notes: on the paper being read, and then on the others in reading order. */
export function NotesPanel({ reader, noteTaking, follow }) {
  const { t } = useTranslation();
  const leadingId = useLeadingDocument(reader.paper, noteTaking);
  const sections = sectionsOf(t, reader.scene.papers, noteTaking, leadingId);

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
          key={leadingId}
          sections={sections}
          renderItem={renderNote}
          ListEmptyComponent={NoNotes}
        />
      )}
    </Loaded>
  );
}
