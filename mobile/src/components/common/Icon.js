import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS, SIZES } from '../../theme/index.js';

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, size = SIZES.icon, color = COLORS.textSoft }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
