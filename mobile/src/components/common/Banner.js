import { StyleSheet, View } from 'react-native';
import { ACCENTS, RADIUS, SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { TextIcon } from './TextIcon.js';
import { Wrap } from './Wrap.js';

const TONES = {
  info: { accent: ACCENTS.blue, icon: 'information-circle' },
  success: { accent: ACCENTS.green, icon: 'checkmark-circle' },
  warning: { accent: ACCENTS.amber, icon: 'warning' },
  error: { accent: ACCENTS.red, icon: 'alert-circle' },
};

/** A message within a screen. `action` is `{ label, onPress }`. */
export function Banner({ tone = 'info', title, message, action }) {
  const { accent, icon } = TONES[tone];
  return (
    <Wrap style={[styles.banner, { backgroundColor: accent.wash, borderColor: accent.strong }]}>
      <View style={styles.message} role="alert" aria-live="polite" accessible>
        <TextIcon name={icon} color={accent.strong} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="strong" color={accent.ink}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="detail" color={accent.ink}>
            {message}
          </AppText>
        </View>
      </View>
      {action ? <Button kind="secondary" {...action} /> : null}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.m, borderRadius: RADIUS.control, borderWidth: 1 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 240, flexDirection: 'row', gap: SPACE.s },
  texts: { flex: 1 },
});
