import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { readItemHeadings } from '../../db/reading.js';
import { useStored } from '../../hooks/useStored.js';
import { joinDetails } from '../../i18n/formats.js';
import { firstCellShowing, measureCell } from '../../services/viewer/cells.js';
import { layOutContents } from '../../services/viewer/contents.js';
import { ACCENTS, COLORS, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Loaded } from '../common/Loaded.js';
import { headingOf } from './headingOf.js';

// The share of the panel's height that its head always leaves to the list.
const SURELY_SHOWN = 0.8;

function ItemCell({ cell: { item, isEmpty, lines, height } }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.item, { height }]}>
      <AppText variant="strong" role="heading" numberOfLines={lines}>
        {headingOf(t, item)}
      </AppText>
      {isEmpty ? <AppText variant="detail">{t('viewer.noPapers')}</AppText> : null}
    </View>
  );
}

function PaperCell({ cell: { paper, lines, height }, isCurrent, follow }) {
  const { t } = useTranslation();
  const { documentId, itemId, title, checksum, pageCount, isPublic } = paper;
  const ink = isCurrent ? ACCENTS.blue.ink : undefined;
  const details = joinDetails(
    checksum ? t('council.pageCount', { count: pageCount }) : t('council.marks.missing'),
    isPublic ? null : t('common.nonPublic'),
  );
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={details}
      aria-selected={isCurrent}
      // Another paper opens where it was left, and this one goes back to its start.
      onPress={() => follow({ documentId, itemId, page: isCurrent ? 1 : null })}
      style={({ pressed }) => [
        styles.paper,
        { height },
        isCurrent && styles.current,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={isPublic ? 'document-text-outline' : 'lock-closed-outline'} color={ink} />
      <View style={styles.texts}>
        <AppText color={ink} numberOfLines={lines}>
          {title}
        </AppText>
        <AppText variant="detail" numberOfLines={1}>
          {details}
        </AppText>
      </View>
    </Pressable>
  );
}

function ContentsList({ items, frame, reader, follow }) {
  const { papers, layout } = reader.scene;
  const { textScale } = layout;
  const width = frame.panelWidth;
  const cells = useMemo(
    () => layOutContents(papers, items, { width, textScale }),
    [papers, items, width, textScale],
  );
  const current = cells.findIndex(({ paper }) => paper === reader.paper);
  const [first] = useState(() =>
    current < 0 ? 0 : firstCellShowing(cells, current, frame.viewport.height * SURELY_SHOWN),
  );

  return (
    <FlatList
      data={cells}
      renderItem={({ item: cell, index }) =>
        cell.paper ? (
          <PaperCell cell={cell} isCurrent={index === current} follow={follow} />
        ) : (
          <ItemCell cell={cell} />
        )
      }
      getItemLayout={measureCell}
      initialScrollIndex={first}
      initialNumToRender={20}
      windowSize={7}
    />
  );
}

/** The meeting's items and their papers, opened at the paper being read. */
export function Contents({ meetingId, ...parts }) {
  const result = useStored(readItemHeadings, meetingId);
  return <Loaded result={result}>{(items) => <ContentsList items={items} {...parts} />}</Loaded>;
}

const styles = StyleSheet.create({
  item: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: ACCENTS.slate.wash,
  },
  paper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    borderLeftWidth: SPACE.xs,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  current: { borderColor: COLORS.primary, backgroundColor: ACCENTS.blue.wash },
  pressed: { backgroundColor: COLORS.pressed },
  texts: { flex: 1 },
});
