import { Chip } from './Chip.js';
import { Wrap } from './Wrap.js';

/** A choice of one among a few values. */
export function Chips({ values, selected, onSelect, labelOf }) {
  return (
    <Wrap role="radiogroup">
      {values.map((value) => (
        <Chip
          key={value}
          label={labelOf(value)}
          isSelected={value === selected}
          onPress={() => onSelect(value)}
        />
      ))}
    </Wrap>
  );
}
