import { Switch } from 'react-native';
import { COLORS } from '../../theme/index.js';
import { Row } from './Row.js';

const TRACK = { false: COLORS.fieldBorder, true: COLORS.primary };

export function SwitchRow({ value, onChange, disabled = false, ...row }) {
  const control = (
    <Switch
      accessibilityLabel={row.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={TRACK}
      thumbColor={COLORS.surface}
      ios_backgroundColor={TRACK.false}
      hitSlop={12}
    />
  );
  return <Row {...row} trailing={control} />;
}
