import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStripScrolling } from '../../hooks/viewer/useStripScrolling.js';
import { notesOn } from '../../services/notes/marks.js';
import { measureCell } from '../../services/viewer/cells.js';
import { layOutStrip, STRIP_WIDTH } from '../../services/viewer/thumbnails.js';
import { ACCENTS } from '../../theme/index.js';
import { StripTitle, Thumbnail } from './Thumbnail.js';

const keyOf = ({ paper, page }) => `${paper.key}:${page}`;

/** The pages of all papers, under their titles. */
export function ThumbnailStrip({ reader: { scene, liveViews, controls }, notesByDocument }) {
  const { papers, current } = scene;
  const { viewport, textScale } = scene.layout;
  const { height } = viewport;
  const cells = useMemo(() => layOutStrip(papers, height, textScale), [papers, height, textScale]);
  const scrolling = useStripScrolling({ cells, height, scene, liveViews });

  const renderCell = ({ item: cell, index }) =>
    cell.page === 0 ? (
      <StripTitle cell={cell} />
    ) : (
      <Thumbnail
        cell={cell}
        isCurrent={index === current}
        noteCount={notesOn(notesByDocument, cell.paper, cell.page).length}
        liveViews={liveViews}
        goTo={controls.goTo}
      />
    );

  return (
    <View style={styles.strip}>
      <FlatList
        {...scrolling}
        data={cells}
        keyExtractor={keyOf}
        renderItem={renderCell}
        getItemLayout={measureCell}
        windowSize={3}
        // A page view that is detached from the window loads its file again.
        removeClippedSubviews={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: STRIP_WIDTH, backgroundColor: ACCENTS.slate.wash },
});
