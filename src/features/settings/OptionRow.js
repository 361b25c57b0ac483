import { useState } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Row } from '../../ui/Row';

/** A row that shows the selected one of `options` and opens a `ChoiceSheet` to change it. */
export function OptionRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Row icon={icon} title={title} subtitle={selectedOption.title} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        isOpen={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={(newValue) => newValue !== value && onChange(newValue)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
