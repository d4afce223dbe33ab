import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconSquare } from './IconSquare.js';

/** `hint` and `action`, which is `{ label, onPress }`, say what to do next. */
export function EmptyState({ icon, accent, message, hint, action }) {
  return (
    <View style={styles.empty}>
      <IconSquare icon={icon} accent={accent} size={72} />
      <AppText variant="heading" style={styles.text}>
        {message}
      </AppText>
      {hint ? (
        <AppText variant="detail" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {action ? <Button kind="secondary" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: 48 },
  text: { textAlign: 'center', maxWidth: 480 },
});
