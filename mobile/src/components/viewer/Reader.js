import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFrame } from '../../hooks/viewer/useFrame.js';
import { useNoteTaking } from '../../hooks/viewer/useNoteTaking.js';
import { useReader } from '../../hooks/viewer/useReader.js';
import { useRotation } from '../../hooks/viewer/useRotation.js';
import { useTools } from '../../hooks/viewer/useTools.js';
import { useWayfinding } from '../../hooks/viewer/useWayfinding.js';
import { COLORS } from '../../theme/index.js';
import { DESK } from '../../theme/viewer.js';
import { BottomBar } from './BottomBar.js';
import { Messages } from './Messages.js';
import { Pages } from './Pages.js';
import { SidePanel } from './SidePanel.js';
import { ThumbnailStrip } from './ThumbnailStrip.js';
import { TopBar } from './TopBar.js';

/** The pages fill the window, and the bars, the thumbnails and the panel lie over them. */
export function Reader({ stored, scope, target, opening }) {
  const insets = useSafeAreaInsets();
  const frame = useFrame(opening, target.noteId ? 'notes' : null);
  const reader = useReader({ stored, frame, firstPlace: opening.place });
  const noteTaking = useNoteTaking({
    scope,
    frame,
    firstNoteId: target.noteId,
    showError: reader.showError,
  });
  const wayfinding = useWayfinding({ target, frame, reader, noteTaking });
  const rotation = useRotation(reader);
  const tools = useTools({ scope, frame, reader, noteTaking, wayfinding, rotation });
  const sides = { borderLeftWidth: insets.left, borderRightWidth: insets.right };
  const isCovered = frame.panel !== null && !frame.isPanelBeside;

  return (
    <View style={styles.desk}>
      <Pages
        reader={reader}
        noteTaking={noteTaking}
        match={wayfinding.match}
        isCovered={isCovered}
      />
      <TopBar paper={reader.paper} tools={tools} onBack={wayfinding.exit} />
      <View testID="viewer-body" style={[styles.body, sides]} onLayout={frame.measure}>
        {frame.showsThumbnails && reader.isShown ? (
          <ThumbnailStrip reader={reader} notesByDocument={noteTaking.byDocument} />
        ) : null}
        <Messages
          reader={reader}
          noteTaking={noteTaking}
          rotation={rotation}
          isTargetGone={opening.isTargetGone}
          showsWarnings={!tools.hasRoomForWarnings}
          isCovered={isCovered}
        />
        {frame.panel ? (
          <SidePanel
            scope={scope}
            frame={frame}
            reader={reader}
            noteTaking={noteTaking}
            wayfinding={wayfinding}
          />
        ) : null}
      </View>
      <BottomBar reader={reader} tools={tools} />
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: DESK, overflow: 'hidden' },
  body: { flex: 1, flexDirection: 'row', borderColor: COLORS.surface, pointerEvents: 'box-none' },
});
