import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { IconButton } from '../common/IconButton.js';
import { Bar, BarButtons, BarRow } from './Bar.js';
import { PageNumber } from './PageNumber.js';

// A constant width keeps the arrows under the finger while the number between them grows.
const PAGING_WIDTH = 290;

function Paging({ reader, tools }) {
  const { textScale } = useLayout();
  return (
    <BarRow style={[styles.paging, { width: PAGING_WIDTH * textScale }]}>
      <IconButton {...tools.previous} />
      <PageNumber reader={reader} />
      <IconButton {...tools.next} />
    </BarRow>
  );
}

function CompactBar({ reader, tools }) {
  const { t } = useTranslation();
  const [showsMore, setShowsMore] = useState(false);
  // Zooming and rotating take several taps. The other tools need the room back at once.
  const closing = [...tools.marking, tools.thumbnails].map((tool) => ({
    ...tool,
    onPress() {
      setShowsMore(false);
      tool.onPress();
    },
  }));
  const more = [...closing, ...tools.zooming, ...tools.fitting];
  return (
    <Bar edge="bottom">
      {showsMore ? (
        <BarRow style={styles.more}>
          <BarButtons tools={more} hasCaption style={styles.third} />
        </BarRow>
      ) : null}
      <BarRow style={styles.spread}>
        <IconButton {...tools.contents} />
        <Paging reader={reader} tools={tools} />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('viewer.moreTools')}
          isSelected={showsMore}
          onPress={() => setShowsMore(!showsMore)}
        />
      </BarRow>
    </Bar>
  );
}

export function BottomBar({ reader, tools }) {
  if (tools.isCompact) return <CompactBar reader={reader} tools={tools} />;
  return (
    <Bar edge="bottom">
      <BarRow style={styles.spread}>
        <BarRow>
          <BarButtons tools={[tools.thumbnails, tools.contents]} hasCaption={tools.hasCaptions} />
        </BarRow>
        <Paging reader={reader} tools={tools} />
        <BarRow>
          <BarButtons tools={tools.zooming} />
          <BarButtons tools={tools.fitting} hasCaption={tools.hasCaptions} />
        </BarRow>
      </BarRow>
    </Bar>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  paging: { flexShrink: 1 },
  more: { flexWrap: 'wrap' },
  third: { minWidth: '32%', flexGrow: 1, paddingHorizontal: 0 },
});
