import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';

/** The small upper-case heading over a group of rows. */
export function Heading({ title }) {
  return (
    <AppText variant="overline" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.s },
});
