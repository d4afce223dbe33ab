import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../config/routes.js';
import { joinDetails } from '../../i18n/formats.js';
import { ColumnList } from '../common/Column.js';
import { itemLabelOf } from '../viewer/headingOf.js';
import { NoNotes } from './NoNotes.js';
import { NoteCard } from './NoteCard.js';

function MyNote({ note }) {
  const { t } = useTranslation();
  const { id: noteId, documentId, meetingId, page } = note;
  const open = () => router.navigate(ROUTES.viewer({ documentId, meetingId, page, noteId }));
  return (
    <NoteCard
      note={note}
      source={joinDetails(itemLabelOf(t, note), note.documentTitle, note.meetingTitle)}
      onOpen={note.isPaperGone ? null : open}
    />
  );
}

export function MyNotes({ notes }) {
  return (
    <ColumnList
      data={notes}
      renderItem={({ item }) => <MyNote note={item} />}
      ListEmptyComponent={NoNotes}
    />
  );
}
