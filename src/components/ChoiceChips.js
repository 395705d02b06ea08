import { Chip } from './Chip';
import { Row } from './Row';

/**
 * Chips of which exactly one is selected.
 *
 * @param {{ label: string, options: { value: string, label: string, icon?: string }[], value: string, onChange: (value: string) => void }} props
 */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} canWrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
