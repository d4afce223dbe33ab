import { StyleSheet, View } from 'react-native';
import { ACCENTS, RADIUS, SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { TextIcon } from './TextIcon.js';

export function Badge({ label, icon, accent = 'slate' }) {
  const { wash, ink } = ACCENTS[accent];
  return (
    <View style={[styles.badge, { backgroundColor: wash }]}>
      {icon ? <TextIcon name={icon} size={15} color={ink} /> : null}
      <AppText variant="label" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
  },
});
