import { router } from 'expo-router';
import { ROUTES } from '../../config/routes.js';
import { joinDetails } from '../../i18n/formats.js';
import { ColumnList } from '../common/Column.js';
import { NoNotes } from './NoNotes.js';
import { NoteCard } from './NoteCard.js';

function renderNote({ item: note }) {
  const { id: noteId, documentId, meetingId, page } = note;
  const open = () => router.navigate(ROUTES.viewer({ documentId, meetingId, page, noteId }));
  return (
    <NoteCard
      note={note}
      source={joinDetails(note.documentTitle, note.meetingTitle)}
      onOpen={note.isPaperGone ? null : open}
    />
  );
}

export function MyNotes({ notes }) {
  return <ColumnList data={notes} renderItem={renderNote} ListEmptyComponent={NoNotes} />;
}
