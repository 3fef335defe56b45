import { useState } from "react";

import Sheet from "../../../shared/components/sheets/Sheet";
import ContactLinkSheet from "../../contacts/components/ContactLinkSheet";
import GreetingComposer from "./GreetingComposer";
import GreetSheetHeader from "./GreetSheetHeader";
import GreetSheetMenu from "./GreetSheetMenu";

export default function GreetSheet({
  celebrant,
  preferredTemplate,
  BirthdayMenuRows,
  onSelectTemplate,
  onClose,
}) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isChangingFeast, setIsChangingFeast] = useState(false);

  if (isChangingFeast) {
    return <ContactLinkSheet contactId={celebrant.contactId} onClose={onClose} />;
  }
  return (
    <Sheet onClose={onClose}>
      <GreetSheetHeader
        celebrant={celebrant}
        isMenuOpen={isMenuOpen}
        onToggleMenu={() => setIsMenuOpen(!isMenuOpen)}
      />
      {isMenuOpen ? (
        <GreetSheetMenu
          celebrant={celebrant}
          BirthdayMenuRows={BirthdayMenuRows}
          onChangeFeast={() => setIsChangingFeast(true)}
          onClose={onClose}
        />
      ) : (
        <GreetingComposer
          celebrant={celebrant}
          preferredTemplate={preferredTemplate}
          onSelectTemplate={onSelectTemplate}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
