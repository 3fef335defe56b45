import { useState } from "react";
import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Divider from "../../../shared/components/Divider";
import RadioRow from "../../../shared/components/RadioRow";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { useContact } from "../../contacts/hooks/useContact";
import { getCelebrantTone } from "../lib/celebrant";
import { findPreferredNumber, getPhoneLabel, listPhoneNumbers } from "../lib/phoneNumbers";
import { createGreeting, listCelebrantTemplates } from "../lib/templates";
import GreetButtons from "./GreetButtons";
import MissingNumberNotice from "./MissingNumberNotice";
import TemplateChips from "./TemplateChips";

/** The greeting, the choice of template and number, and the buttons that send it. */
export default function GreetingComposer({
  celebrant,
  preferredTemplate,
  onSelectTemplate,
  onDone,
}) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  const contact = useContact(celebrant.contactId);
  const [chosenDialNumber, setChosenDialNumber] = useState(null);

  const templates = listCelebrantTemplates(useSettings(), celebrant, language);
  const template = templates.includes(preferredTemplate) ? preferredTemplate : templates[0];
  const greeting = createGreeting(template, celebrant, contact);
  const phoneNumbers = listPhoneNumbers(celebrant, contact);
  const selectedNumber =
    phoneNumbers.find(({ dialNumber }) => dialNumber === chosenDialNumber) ??
    findPreferredNumber(phoneNumbers);

  const buttons = (
    <GreetButtons
      celebrant={celebrant}
      greeting={greeting}
      dialNumber={selectedNumber?.dialNumber}
      onDone={onDone}
    />
  );

  // With large text the sheet scrolls, so the buttons come first to stay in sight.
  return (
    <>
      {isLargeText && <View className="pb-3">{buttons}</View>}
      <Card aria-live="polite" tone={getCelebrantTone(celebrant)}>
        <Typography selectable weight="medium">
          {greeting}
        </Typography>
      </Card>
      {templates.length > 1 && (
        <TemplateChips
          templates={templates}
          selectedTemplate={template}
          onSelect={onSelectTemplate}
        />
      )}
      <Divider className="my-2" />
      {phoneNumbers.length === 0 && <MissingNumberNotice contactId={celebrant.contactId} />}
      <View role="radiogroup">
        {phoneNumbers.map((phoneNumber) => (
          <RadioRow
            key={phoneNumber.dialNumber}
            label={phoneNumber.number}
            detail={getPhoneLabel(phoneNumber.label, strings.greetings.phoneLabels)}
            isSelected={phoneNumber === selectedNumber}
            onPress={() => setChosenDialNumber(phoneNumber.dialNumber)}
          />
        ))}
      </View>
      {!isLargeText && buttons}
    </>
  );
}
