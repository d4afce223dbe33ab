import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats.js';
import { useServices } from '../../hooks/useRuntime.js';
import { joinDetails } from '../../i18n/formats.js';
import { COLORS, RADIUS, SPACE } from '../../theme/index.js';
import { NOTE_ICONS, noteColor } from '../../theme/viewer.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Rows } from '../common/Rows.js';
import { Wrap } from '../common/Wrap.js';
import { DeleteNote } from './DeleteNote.js';
import { NoteStatus } from './NoteStatus.js';
import { Quote } from './Quote.js';
import { ShareSwitch, useHasGroup } from './ShareSwitch.js';

function Content({ note, source, isSelectable }) {
  const { t } = useTranslation();
  const { solid, ink } = noteColor(note.color);
  return (
    <>
      <View style={styles.head}>
        <View style={[styles.kind, { backgroundColor: solid }]}>
          <Icon name={NOTE_ICONS[note.type]} size={18} color={ink} />
        </View>
        <AppText variant="strong">
          {joinDetails(t(`notes.types.${note.type}`), t('viewer.page', { page: note.page }))}
        </AppText>
      </View>
      {source ? <AppText variant="detail">{source}</AppText> : null}
      <Quote quote={note.quote} color={note.color} />
      {note.text ? <AppText selectable={isSelectable}>{note.text}</AppText> : null}
      <NoteStatus note={note} />
    </>
  );
}

function OwnActions({ note, onEdit }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { notes } = useServices();
  return (
    <Wrap style={styles.actions}>
      <AppText variant="detail" style={styles.date}>
        {formats.date(note.updatedAt)}
      </AppText>
      {onEdit ? <IconButton icon="pencil" label={t('notes.edit')} onPress={onEdit} /> : null}
      <DeleteNote text={note.text} onDelete={() => notes.remove(note.id)} />
    </Wrap>
  );
}

/** One note. `source` names its paper. Only its author can change it. */
export function NoteCard({ note, source, isSelected, onOpen, onEdit }) {
  const canShare = useHasGroup() && note.isOwn && !note.isPaperGone;
  return (
    <Card style={isSelected ? styles.selected : null}>
      <Rows>
        <View>
          {onOpen ? (
            <Pressable
              role="button"
              aria-selected={isSelected}
              onPress={() => onOpen()}
              style={({ pressed }) => [styles.content, pressed && styles.pressed]}
            >
              <Content note={note} source={source} />
            </Pressable>
          ) : (
            <View style={styles.content}>
              <Content note={note} source={source} isSelectable />
            </View>
          )}
          {note.isOwn ? <OwnActions note={note} onEdit={onEdit} /> : null}
        </View>
        {canShare ? <ShareSwitch note={note} /> : null}
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: {
    borderColor: COLORS.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: COLORS.primary,
  },
  content: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
  pressed: { backgroundColor: COLORS.pressed },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  kind: { padding: 6, borderRadius: RADIUS.small },
  actions: { gap: 0, marginTop: -SPACE.s, paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  date: { flex: 1 },
});
