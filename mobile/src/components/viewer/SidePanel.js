import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLORS, MAX_BAR_TEXT_SCALE, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { NoteEditor } from '../notes/NoteEditor.js';
import { NotesPanel } from '../notes/NotesPanel.js';
import { SearchPanel } from '../search/SearchPanel.js';
import { Contents } from './Contents.js';

function PanelContent({ scope, frame, reader, noteTaking, wayfinding: { follow } }) {
  if (frame.panel === 'search') return <SearchPanel meetingId={scope.meetingId} onOpen={follow} />;
  if (frame.panel === 'contents') {
    return <Contents meetingId={scope.meetingId} frame={frame} reader={reader} follow={follow} />;
  }
  if (noteTaking.editing.draft) return <NoteEditor noteTaking={noteTaking} />;
  return <NotesPanel reader={reader} noteTaking={noteTaking} follow={follow} />;
}

/** The contents, the search or the notes: beside the pages, or over them in a narrow window. */
export function SidePanel(parts) {
  const { t } = useTranslation();
  const { frame, noteTaking, wayfinding } = parts;
  const { draft, leave } = noteTaking.editing;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.viewport.top}
      style={[styles.panel, { width: frame.panelWidth }]}
      onAccessibilityEscape={wayfinding.closePanel}
    >
      <View style={styles.head}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.title}
        >
          {t(draft ? `notes.types.${draft.note.type}` : `viewer.panels.${frame.panel}`)}
        </AppText>
        {draft ? (
          <Button label={t('common.done')} onPress={leave} />
        ) : (
          <IconButton icon="close" label={t('common.close')} onPress={wayfinding.closePanel} />
        )}
      </View>
      <PanelContent {...parts} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: COLORS.page },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.s,
    paddingLeft: SPACE.l,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  title: { flex: 1 },
});
