import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useUprightStyle } from '../../hooks/viewer/useRowStyle.js';
import { linesWithin } from '../../services/notes/highlights.js';
import { findLines } from '../../services/search/matches.js';
import { COLORS, RADIUS } from '../../theme/index.js';
import { MATCH, NOTE_ICONS, noteColor } from '../../theme/viewer.js';
import { Icon } from '../common/Icon.js';

const PIN_SIZE = 30;
// A mark reaches beyond its letters by this share of their height, and by at most this many points.
const BLEED_SHARE = 0.1;
const MAX_BLEED = 3;
const OUTLINE_BLEED = 6;

const areaOf = (box, sheet, bleed) => ({
  position: 'absolute',
  left: box.x * sheet.width - bleed,
  top: box.y * sheet.height - bleed,
  width: box.w * sheet.width + 2 * bleed,
  height: box.h * sheet.height + 2 * bleed,
});

function areaAround(line, sheet) {
  const thickness = Math.min(line.w * sheet.width, line.h * sheet.height);
  return areaOf(line, sheet, Math.min(thickness * BLEED_SHARE, MAX_BLEED));
}

function Pin({ camera, sheet, mark: { note, box }, isSelected }) {
  const upright = useUprightStyle(camera, sheet);
  const { solid, ink } = noteColor(note.color);
  const look = { backgroundColor: solid, borderColor: ink };
  return (
    <Animated.View
      testID="note-pin"
      style={[
        styles.pin,
        areaOf(box, sheet, PIN_SIZE / 2),
        look,
        isSelected && styles.selected,
        upright,
      ]}
    >
      <Icon name={note.isOwn ? NOTE_ICONS[note.type] : 'people'} size={18} color={ink} />
    </Animated.View>
  );
}

/** A colleague's highlight is underlined, so that it is not taken for one's own. */
function Highlight({ sheet, content, mark: { note, box }, isSelected }) {
  const lines = note.quote && content ? linesWithin(content.lines, box) : [];
  const { wash, ink } = noteColor(note.color);
  const look = { backgroundColor: wash, borderColor: ink };
  return (
    <>
      {(lines.length > 0 ? lines : [box]).map((line, index) => (
        <View
          key={index}
          testID="highlight"
          style={[areaAround(line, sheet), look, note.isOwn ? styles.own : styles.shared]}
        />
      ))}
      {isSelected ? (
        <View style={[areaOf(box, sheet, OUTLINE_BLEED), styles.outline, styles.selected]} />
      ) : null}
    </>
  );
}

/** Notes and search matches, in the page's own coordinates. They zoom and turn with it. */
export function PageOverlay({ camera, sheet, content, marks, selectedNoteId, query }) {
  const matches = query && content ? findLines(content, query) : [];
  return (
    <View style={styles.overlay} aria-hidden>
      {matches.map((line) => (
        <View
          key={line.start}
          testID="search-match"
          style={[areaAround(line, sheet), styles.match]}
        />
      ))}
      {marks.map((mark) => {
        const Mark = mark.isPin ? Pin : Highlight;
        return (
          <Mark
            key={mark.note.id}
            camera={camera}
            sheet={sheet}
            content={content}
            mark={mark}
            isSelected={mark.note.id === selectedNoteId}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  own: { borderRadius: MAX_BLEED },
  shared: { borderBottomWidth: 1.5 },
  outline: { borderRadius: OUTLINE_BLEED },
  selected: { borderWidth: 2.5, borderColor: COLORS.primary },
  match: {
    backgroundColor: MATCH.wash,
    borderColor: MATCH.edge,
    borderWidth: 1.5,
    borderRadius: MAX_BLEED,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
