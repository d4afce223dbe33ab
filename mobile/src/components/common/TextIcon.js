import { useLayout } from '../../hooks/useLayout.js';
import { SIZES } from '../../theme/index.js';
import { Icon } from './Icon.js';

const MAX_SCALE = 1.6;

/** An icon beside text, which grows when the member enlarges the text. */
export function TextIcon({ size = SIZES.icon, ...icon }) {
  const { textScale } = useLayout();
  return <Icon size={Math.round(size * Math.min(textScale, MAX_SCALE))} {...icon} />;
}
