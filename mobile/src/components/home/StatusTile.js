import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormats } from '../../hooks/useFormats.js';
import { useUsedStorage } from '../../hooks/useUsedStorage.js';
import { selectObstacle } from '../../store/selectors.js';
import { SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Fact, Facts } from '../common/Fact.js';
import { ProgressRing } from '../status/ProgressRing.js';
import { Tile, TileHead } from './Tile.js';

function DownloadProgress() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { doneCount, totalCount, doneBytes, totalBytes } = useSelector((state) => state.downloads);
  if (doneCount >= totalCount) return null;
  const sizes = { doneSize: formats.bytes(doneBytes), totalSize: formats.bytes(totalBytes) };
  return (
    <View style={styles.progress}>
      <ProgressRing
        fraction={doneBytes / totalBytes}
        size={SIZES.icon}
        label={t('status.downloads')}
      />
      <AppText variant="detail">
        {t('status.downloaded', { doneCount, totalCount, ...sizes })}
      </AppText>
    </View>
  );
}

export function StatusTile() {
  const { t } = useTranslation();
  const formats = useFormats();
  const obstacle = useSelector(selectObstacle);
  const lastSyncedAt = useSelector((state) => state.sync.lastSyncedAt);
  const pendingCount = useSelector(({ uploads }) => uploads.pendingNotes + uploads.pendingAnswers);
  const usedBytes = useUsedStorage();
  const look = obstacle
    ? { icon: 'cloud-offline', accent: 'slate' }
    : { icon: 'cloud-done', accent: 'green' };

  return (
    <Tile accent={look.accent}>
      <TileHead
        {...look}
        title={obstacle ? t(`status.obstacles.${obstacle}`) : t('status.online')}
      />
      <Facts>
        <Fact
          variant="detail"
          icon="time-outline"
          text={
            lastSyncedAt ? t('status.lastSync', { when: formats.dateTime(lastSyncedAt) }) : null
          }
        />
        <Fact
          variant="detail"
          icon="cloud-upload-outline"
          text={t('status.pendingUploads', { count: pendingCount })}
        />
        <Fact
          variant="detail"
          icon="server-outline"
          text={
            usedBytes === null ? null : t('status.storageUsed', { size: formats.bytes(usedBytes) })
          }
        />
        <DownloadProgress />
      </Facts>
    </Tile>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
