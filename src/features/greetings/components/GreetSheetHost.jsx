import { useEffect, useState } from "react";

import { getGreetingKey } from "../lib/greetingRecords";
import { closeGreetSheet, useGreetSheetStore } from "../stores/greetSheetStore";
import GreetSheet from "./GreetSheet";

/**
 * Shows the sheet that `openGreetSheet` asks for, and keeps the chosen template for the next person.
 * @prop {Component} BirthdayMenuRows Takes `{ birthdayId, onClose }`. It belongs to a higher feature.
 */
export default function GreetSheetHost({ BirthdayMenuRows }) {
  const celebrant = useGreetSheetStore((state) => state.celebrant);
  const [preferredTemplate, setPreferredTemplate] = useState(null);

  // The store outlives the component tree, which restarts after a render error.
  useEffect(() => closeGreetSheet, []);

  if (!celebrant) {
    return null;
  }
  return (
    <GreetSheet
      key={getGreetingKey(celebrant)}
      celebrant={celebrant}
      preferredTemplate={preferredTemplate}
      BirthdayMenuRows={BirthdayMenuRows}
      onSelectTemplate={setPreferredTemplate}
      onClose={closeGreetSheet}
    />
  );
}
