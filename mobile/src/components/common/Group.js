import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/index.js';
import { Card } from './Card.js';
import { Heading } from './Heading.js';
import { Rows } from './Rows.js';

/** A heading over one white card of rows. */
export function Group({ title, children }) {
  return (
    <View style={styles.group}>
      {title ? <Heading title={title} /> : null}
      <Card>
        <Rows>{children}</Rows>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s },
});
