import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useGestures } from '../../hooks/viewer/useGestures.js';
import { useHighlighter } from '../../hooks/viewer/useHighlighter.js';
import { useTaps } from '../../hooks/viewer/useTaps.js';
import { contentOf, rowsToRender } from '../../services/viewer/scene.js';
import { Divider } from './Divider.js';
import { PageRow } from './PageRow.js';
import { PaperNotice } from './PaperNotice.js';
import { StrokePreview } from './StrokePreview.js';
import { TextRow } from './TextRow.js';

function Rows({ reader, noteTaking, match }) {
  const { scene, camera, liveViews, setFailure } = reader;

  return rowsToRender(scene).map((row) => {
    const { paper, page } = contentOf(scene, row);
    const key = `${paper.key}:${paper.checksum}:${page}`;
    if (page === 0 || !paper.pageSizes) {
      return (
        <TextRow key={key} camera={camera} scene={scene} row={row}>
          {page === 0 ? (
            <Divider paper={paper} layout={scene.layout} />
          ) : (
            <PaperNotice paper={paper} setFailure={setFailure} />
          )}
        </TextRow>
      );
    }
    const isMatched = match.documentId === paper.documentId && match.page === page;
    return (
      <PageRow
        key={key}
        camera={camera}
        liveViews={liveViews}
        paper={paper}
        page={page}
        isCurrent={row === scene.current}
        notesByDocument={noteTaking.byDocument}
        selectedNoteId={noteTaking.selectedId}
        query={isMatched ? match.query : null}
      />
    );
  });
}

/**
 * The gestures' view lies at the window's top left and is never transformed, so a point in it is
 * the same as a point in the window.
 */
export function Pages({ reader, noteTaking, match, isCovered }) {
  const { camera } = reader;
  const { stroke, lines, ...strokeListeners } = useHighlighter(reader, noteTaking.color);
  const isHighlighting = noteTaking.tool === 'highlight';
  const listeners = { ...useTaps(reader, noteTaking), ...strokeListeners };
  const gesture = useGestures({ camera, stroke, isHighlighting, listeners });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.pages} collapsable={false} aria-hidden={isCovered}>
        {reader.isShown ? <Rows reader={reader} noteTaking={noteTaking} match={match} /> : null}
        {isHighlighting ? (
          <StrokePreview camera={camera} stroke={stroke} lines={lines} color={noteTaking.color} />
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pages: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
