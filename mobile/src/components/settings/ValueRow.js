import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { ACCENTS, COLORS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';

const ROOM_FOR_VALUE_BESIDE = 600;

/** A row with a value at its end, or beneath its texts where the window is narrow. */
export function ValueRow({ value, children, ...row }) {
  const isBeside = useLayout().room >= ROOM_FOR_VALUE_BESIDE;
  const look = row.onPress ? { variant: 'strong', color: ACCENTS.blue.ink } : null;
  const shownValue = (
    <AppText {...look} style={isBeside ? styles.beside : null}>
      {value}
    </AppText>
  );
  const trailing = (
    <>
      {isBeside ? shownValue : null}
      {row.onPress ? <Icon name="chevron-forward" color={COLORS.textFaint} /> : null}
    </>
  );

  return (
    <Row {...row} trailing={trailing}>
      {isBeside ? null : shownValue}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  beside: { maxWidth: '65%', textAlign: 'right' },
});
