import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { SPACE } from '../../theme/index.js';
import { BiometricOffer } from '../account/BiometricOffer.js';
import { DownloadBanners } from '../status/DownloadBanners.js';
import { NextMeetingsTile } from './NextMeetingsTile.js';
import { SectionTiles } from './SectionTiles.js';
import { StatusTile } from './StatusTile.js';

const ROOM_FOR_TWO_COLUMNS = 880;

export function HomeGrid({ home, today }) {
  const hasTwoColumns = useLayout().room >= ROOM_FOR_TWO_COLUMNS;

  return (
    <ScrollView contentContainerStyle={[styles.stack, styles.page]}>
      <DownloadBanners />
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={[styles.stack, hasTwoColumns && styles.wide]}>
          <BiometricOffer />
          <NextMeetingsTile
            meetings={home.meetings}
            hiddenCount={home.hiddenMeetingCount}
            today={today}
          />
          <StatusTile />
        </View>
        <SectionTiles home={home} style={hasTwoColumns ? styles.narrow : null} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.l },
  stack: { flexGrow: 1, gap: SPACE.m },
  columns: { flexDirection: 'row' },
  wide: { flexGrow: 3, width: 0 },
  narrow: { flexGrow: 1, width: 0 },
});
