import { Pressable, StyleSheet, View } from 'react-native';
import { ACCENTS, COLORS, OPACITY, RADIUS, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { IconSquare } from '../common/IconSquare.js';

/** A tile of Home in its section's accent. With `onPress` the whole of it is a button. */
export function Tile({ accent, onPress, style, children }) {
  const look = [styles.tile, { backgroundColor: ACCENTS[accent].wash }, style];
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: ACCENTS[accent].strong }]} />
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

export function TileHead({ icon, accent, title, variant = 'heading', children }) {
  return (
    <View style={styles.head}>
      <IconSquare icon={icon} accent={accent} />
      <AppText variant={variant} color={ACCENTS[accent].ink} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: SPACE.l,
    gap: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.m },
  title: { flexGrow: 1 },
  pressed: { opacity: OPACITY.pressed },
});
