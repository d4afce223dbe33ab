import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SECTIONS } from '../../config/sections.js';
import { joinDetails } from '../../i18n/formats.js';
import { sizeWithLongSide } from '../../services/viewer/budget.js';
import { topOfPage } from '../../services/viewer/place.js';
import { slotOf } from '../../services/viewer/scene.js';
import { STRIP_TITLE_LINES, THUMBNAIL_SIDE } from '../../services/viewer/thumbnails.js';
import { turnsOf } from '../../services/viewer/turns.js';
import { ACCENTS, COLORS, OPACITY, RADIUS, SPACE } from '../../theme/index.js';
import { PAPER, PAPER_EDGE } from '../../theme/viewer.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconSquare } from '../common/IconSquare.js';
import { itemLabelOf } from './headingOf.js';
import { LiveSlot } from './LiveSlot.js';

const A4 = [595, 842];

export const StripTitle = memo(function StripTitle({ cell: { paper, height } }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.title, { height }]}>
      {paper.itemNumber ? (
        <AppText variant="label" color={ACCENTS.blue.ink} numberOfLines={1}>
          {itemLabelOf(t, paper)}
        </AppText>
      ) : null}
      <AppText variant="label" numberOfLines={STRIP_TITLE_LINES}>
        {paper.title}
      </AppText>
    </View>
  );
});

function Picture({ paper, page, isCurrent, liveViews }) {
  const size = sizeWithLongSide(paper.pageSizes?.[page - 1] ?? A4, THUMBNAIL_SIDE);
  const turns = paper.pageSizes ? turnsOf(paper.turns, page) : 0;
  return (
    <View
      style={[styles.sheet, size, { transform: [{ rotate: `${turns * 90}deg` }] }]}
      collapsable={false}
    >
      {paper.pageSizes ? (
        <LiveSlot liveViews={liveViews} slot={slotOf('thumbnail', paper, page)} {...size} />
      ) : (
        <Icon name={paper.failure ? 'alert-circle-outline' : 'cloud-offline-outline'} />
      )}
      <View style={[styles.edge, isCurrent && styles.currentEdge]} />
    </View>
  );
}

export const Thumbnail = memo(function Thumbnail({ cell, isCurrent, noteCount, liveViews, goTo }) {
  const { t } = useTranslation();
  const { paper, page, height } = cell;
  const notes = noteCount > 0 ? t('council.noteCount', { count: noteCount }) : null;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(t('viewer.thumbnail', { title: paper.title, page }), notes)}
      aria-selected={isCurrent}
      onPress={() => goTo(topOfPage(paper, page))}
      style={({ pressed }) => [styles.cell, { height }, pressed && styles.pressed]}
    >
      <View style={styles.frame}>
        <Picture paper={paper} page={page} isCurrent={isCurrent} liveViews={liveViews} />
        {notes ? (
          <View style={styles.marker}>
            <IconSquare {...SECTIONS.notes} size={26} />
          </View>
        ) : null}
      </View>
      <AppText
        variant="label"
        color={isCurrent ? COLORS.onStrong : COLORS.textSoft}
        style={[styles.number, isCurrent && styles.currentNumber]}
      >
        {page}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  title: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderTopWidth: 1,
    borderColor: PAPER_EDGE,
  },
  cell: { alignItems: 'center', justifyContent: 'center', gap: 6 },
  pressed: { opacity: OPACITY.pressed },
  frame: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sheet: { alignItems: 'center', justifyContent: 'center', backgroundColor: PAPER },
  edge: { position: 'absolute', inset: -1, borderWidth: 1, borderColor: PAPER_EDGE },
  currentEdge: { inset: -3, borderWidth: 3, borderRadius: SPACE.xs, borderColor: COLORS.primary },
  marker: { position: 'absolute', top: -SPACE.s, right: 0 },
  number: { paddingHorizontal: SPACE.s, borderRadius: RADIUS.small, overflow: 'hidden' },
  currentNumber: { backgroundColor: COLORS.primary },
});
