import { useState } from "react";

import OptionSheet from "../sheets/OptionSheet";
import PreferenceRow from "./PreferenceRow";

/**
 * A row that shows the selected option and opens a sheet with all of them.
 * @prop {{ value: any, label: string }[]} options
 */
export default function ChoicePreference({ icon, label, options, selectedValue, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PreferenceRow
        icon={icon}
        label={label}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
