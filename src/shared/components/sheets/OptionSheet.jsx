import RadioRow from "../RadioRow";
import Sheet from "./Sheet";

/**
 * A sheet that picks one value and closes.
 * @prop {{ value: any, label: string }[]} options
 */
export default function OptionSheet({ title, options, selectedValue, onSelect, onClose }) {
  function selectOption(value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, label }) => (
        <RadioRow
          key={value}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => selectOption(value)}
        />
      ))}
    </Sheet>
  );
}
