import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters, useServices } from '../../hooks/useRuntime.js';
import { useSetting } from '../../hooks/useSetting.js';
import { useTabletAnswer } from '../../hooks/useTabletAnswer.js';
import { SPACE } from '../../theme/index.js';
import { Banner } from '../common/Banner.js';
import { SettingSwitch } from './SettingSwitch.js';

export function PushRow() {
  const { t } = useTranslation();
  const { push, reportProblem } = useServices();
  const { system } = useAdapters();
  const setting = useSetting('pushEnabled');
  const permission = useTabletAnswer(push.permissionState, setting.value);
  const openSettings = () => system.openSettings().catch(reportProblem);

  return (
    <>
      <SettingSwitch
        title={t('settings.push.title')}
        detail={t('settings.push.detail')}
        setting={setting}
      />
      {permission === 'denied' ? (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            message={t('settings.push.blocked')}
            action={{ label: t('settings.push.openSettings'), onPress: openSettings }}
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
