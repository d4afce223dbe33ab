import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { excessOf } from '../../services/notes/noteDraft.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/Column.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { TextField } from '../common/TextField.js';
import { Wrap } from '../common/Wrap.js';
import { ColorChoice } from './ColorChoice.js';
import { DeleteNote } from './DeleteNote.js';
import { NoteStatus } from './NoteStatus.js';
import { Quote } from './Quote.js';
import { ShareSwitch, useHasGroup } from './ShareSwitch.js';

// A longer text scrolls inside the field, which would otherwise grow down behind the keyboard.
const FIELD_ROWS = 6;

function problemOf(t, { text, error }) {
  const excess = excessOf(text);
  if (excess > 0) return t('notes.tooLong', { count: excess });
  return error ? t('notes.notSaved') : null;
}

/** The field comes first, where no keyboard reaches. It has no `maxLength`, which would cut a paste. */
export function NoteEditor({ noteTaking: { editing, byDocument, selectedId, setColor } }) {
  const { t } = useTranslation();
  const hasGroup = useHasGroup();
  const { textScale } = useLayout();
  const { draft } = editing;
  const { id, text, color, error } = useSyncExternalStore(draft.subscribe, draft.get);
  const note = byDocument.get(draft.note.documentId).find((listed) => listed.id === selectedId);
  const problem = problemOf(t, { text, error });

  function recolor(chosen) {
    setColor(chosen);
    draft.change({ color: chosen });
  }

  return (
    <Column>
      <TextField
        key={draft.serial}
        label={t('notes.text')}
        error={problem}
        value={text}
        onChangeText={(typed) => draft.change({ text: typed })}
        autoFocus={!draft.note.id}
        rows={Math.round(FIELD_ROWS / textScale)}
        multiline
      />
      <ErrorBanner error={error} onRetry={draft.save} />
      {problem ? null : (
        <AppText variant="detail">{t('notes.savedAsTyped', { page: note.page })}</AppText>
      )}
      <Quote quote={note.quote} color={color} />
      <NoteStatus note={note} />
      <Wrap style={styles.tools}>
        <ColorChoice color={color} onChoose={recolor} />
        <DeleteNote text={text} onDelete={() => draft.remove().then(() => editing.close())} />
      </Wrap>
      {hasGroup ? (
        <Card>
          <ShareSwitch note={note} disabled={id === null} />
        </Card>
      ) : null}
      {editing.isAskingToDiscard ? (
        <ConfirmSheet
          kind="danger"
          title={t('notes.confirmDiscard.title')}
          message={t('notes.confirmDiscard.message')}
          confirmLabel={t('notes.confirmDiscard.confirm')}
          onConfirm={editing.discard}
          onClose={editing.stopAsking}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'space-between' },
});
