import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../config/routes.js';
import { SECTIONS } from '../../config/sections.js';
import { Button } from '../common/Button.js';
import { Group } from '../common/Group.js';
import { FilterNotice } from '../council/FilterNotice.js';
import { MeetingRow } from '../council/MeetingRow.js';
import { NoMeetings } from '../council/NoMeetings.js';
import { Tile, TileHead } from './Tile.js';

export function NextMeetingsTile({ meetings, hiddenCount, today }) {
  const { t } = useTranslation();
  const areAllHidden = meetings.length === 0 && hiddenCount > 0;
  return (
    <Tile accent={SECTIONS.meetings.accent} style={styles.tile}>
      <TileHead {...SECTIONS.meetings} title={t('council.nextMeetings')}>
        <Button
          kind="secondary"
          label={t('council.allMeetings')}
          onPress={() => router.navigate(ROUTES.meetings())}
        />
      </TileHead>
      {areAllHidden ? null : (
        <Group>
          {meetings.map((meeting) => (
            <MeetingRow key={meeting.id} meeting={meeting} today={today} />
          ))}
          {meetings.length === 0 ? <NoMeetings /> : null}
        </Group>
      )}
      <FilterNotice what="meetings" count={hiddenCount} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
