import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { OPACITY, RADIUS, SIZES } from '../../theme/index.js';
import { NOTE_COLORS } from '../../theme/viewer.js';
import { Icon } from '../common/Icon.js';

const SWATCH_SIZE = 34;

export function ColorChoice({ color, onChoose }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('notes.color')} style={styles.row}>
      {Object.entries(NOTE_COLORS).map(([name, { solid, ink }]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`notes.colors.${name}`)}
          aria-checked={name === color}
          onPress={() => onChoose(name)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: solid, borderColor: name === color ? ink : solid },
            ]}
          >
            {name === color ? <Icon name="checkmark" size={20} color={ink} /> : null}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    width: SIZES.touch,
    height: SIZES.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
  pressed: { opacity: OPACITY.pressed },
});
