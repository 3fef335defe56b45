import { useState } from "react";

import Button from "../../../shared/components/Button";
import Icon from "../../../shared/components/Icon";
import ListRow from "../../../shared/components/ListRow";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import Sheet from "../../../shared/components/sheets/Sheet";
import Typography from "../../../shared/components/Typography";
import { useOpenSystemSettingsMutation } from "../../../shared/hooks/useOpenSystemSettingsMutation";
import { useI18n } from "../../../shared/providers/I18nProvider";

const ICONS_BY_TOPIC = {
  battery: "battery-half-outline",
  hibernation: "pause-circle-outline",
  autostart: "phone-portrait-outline",
};

/** Explains the Android switches that stop the alarms of an app. */
export default function DeliveryHelpPreference() {
  const { strings } = useI18n();
  const { mutate: openSystemSettings } = useOpenSystemSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { help } = strings.reminders;
  return (
    <>
      <PreferenceRow
        icon="help-circle-outline"
        label={help.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={help.title} onClose={() => setIsSheetOpen(false)}>
          <Typography color="textSecondary" className="pb-2">
            {help.introduction}
          </Typography>
          {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
            <ListRow
              key={topic}
              leading={<Icon name={icon} size={24} color="accent" />}
              {...help[topic]}
            />
          ))}
          <Button
            label={strings.common.openSystemSettings}
            onPress={openSystemSettings}
            className="mt-3"
          />
        </Sheet>
      )}
    </>
  );
}
