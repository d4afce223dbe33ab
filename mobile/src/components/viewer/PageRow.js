import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { readPage } from '../../db/pages.js';
import { useStored } from '../../hooks/useStored.js';
import { useRowStyle } from '../../hooks/viewer/useRowStyle.js';
import { marksOn } from '../../services/notes/marks.js';
import { sizeWithLongSide } from '../../services/viewer/budget.js';
import { slotOf } from '../../services/viewer/scene.js';
import { COLORS } from '../../theme/index.js';
import { PAPER } from '../../theme/viewer.js';
import { AppText } from '../common/AppText.js';
import { LiveSlot } from './LiveSlot.js';
import { PageOverlay } from './PageOverlay.js';

// A sheet is laid out once, at this size. Zoom, rotation and the window only transform it.
const SHEET_SIDE = 1200;

const readNothing = () => undefined;

/** One page: a white sheet with its number, over that its live view, and over that its overlay. */
export const PageRow = memo(function PageRow({
  camera,
  liveViews,
  paper,
  page,
  isCurrent,
  notesByDocument,
  selectedNoteId,
  query,
}) {
  const { t } = useTranslation();
  const marks = marksOn(notesByDocument, paper, page);
  const needsText = isCurrent || marks.length > 0 || Boolean(query);
  const content = useStored(needsText ? readPage : readNothing, paper.checksum, page).data;
  const sheet = {
    paperKey: paper.key,
    page,
    ...sizeWithLongSide(paper.pageSizes[page - 1], SHEET_SIDE),
  };
  const size = { width: sheet.width, height: sheet.height };
  const placed = useRowStyle(camera, sheet);

  return (
    <Animated.View
      testID={`sheet:${paper.documentId}:${page}`}
      role="document"
      aria-label={content === null ? t('viewer.noText') : content?.text}
      aria-hidden={!isCurrent}
      accessible={isCurrent}
      style={[styles.sheet, size, placed]}
    >
      <AppText
        variant="title"
        color={COLORS.textFaint}
        allowFontScaling={false}
        style={styles.number}
        aria-hidden
      >
        {page}
      </AppText>
      <LiveSlot liveViews={liveViews} slot={slotOf('page', paper, page)} {...size} />
      <PageOverlay
        camera={camera}
        sheet={sheet}
        content={content}
        marks={marks}
        selectedNoteId={selectedNoteId}
        query={query}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PAPER,
  },
  number: { fontSize: 64, lineHeight: 80 },
});
