import { ChoiceRow, RowGroup } from '../ui/Row';
import { Sheet } from './Sheet';

/** Picks one of `options` (`{value, title, subtitle?}`) and closes. */
export function ChoiceSheet({ isOpen, title, options, value, onChange, onClose }) {
  function selectOption(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ChoiceRow
            key={optionValue}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
