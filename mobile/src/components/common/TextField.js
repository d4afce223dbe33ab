import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useRuntime.js';
import { ACCENTS, COLORS, RADIUS, SIZES, SPACE, TYPE } from '../../theme/index.js';
import { AppText } from './AppText.js';

/** A labelled field with its error beneath it. Other props, and `ref`, go to the TextInput. */
export function TextField({ label, error = null, trailing, onChangeText, ...input }) {
  const { lock } = useServices();
  useAnnouncement(error);

  function handleChange(text) {
    // The keyboard is outside the app's views, so the lock sees no touches while someone types.
    lock.noteActivity();
    onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <AppText variant="strong" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, error && styles.faulty]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.textFaint}
          disableFullscreenUI
          onChangeText={handleChange}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <AppText variant="detail" role="alert" color={ACCENTS.red.ink}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
  },
  faulty: { borderColor: ACCENTS.red.strong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touch,
    padding: SPACE.m,
    borderRadius: RADIUS.control,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
});
