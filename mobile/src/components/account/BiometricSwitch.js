import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasBiometrics } from '../../hooks/useHasBiometrics.js';
import { SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { Wrap } from '../common/Wrap.js';

/** "Use biometrics next time", on a tablet that has them. `children` follow the warning. */
export function BiometricSwitch({ value, onChange, children }) {
  const { t } = useTranslation();
  if (!useHasBiometrics()) return null;
  return (
    <Card>
      <SwitchRow title={t('account.biometrics.nextTime')} value={value} onChange={onChange} />
      <Wrap style={styles.foot}>
        <AppText variant="detail" style={styles.warning}>
          {t('account.biometrics.warning')}
        </AppText>
        {children}
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: -SPACE.s, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  warning: { flexGrow: 1, flexBasis: 280 },
});
