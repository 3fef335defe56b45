import Notice from "../../../shared/components/Notice";
import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useContactsAccessPrompt } from "../../contacts/hooks/useContactsAccessPrompt";

/** What a transfer file added, and the offer of the permission that its links wait for. */
export default function TransferCounts({ birthdayCount, counts }) {
  const { dataNames, import: labels } = useI18n().strings.backup;
  const accessPrompt = useContactsAccessPrompt();
  return (
    <>
      <PreferenceGroup>
        <PreferenceRow
          icon="gift-outline"
          label={dataNames.birthdays}
          value={String(birthdayCount)}
        />
        <PreferenceRow
          icon="people-outline"
          label={dataNames.contactLinks}
          value={String(counts.contactLinks)}
        />
        <PreferenceRow
          icon="chatbubble-outline"
          label={labels.templates}
          value={String(counts.templates)}
        />
        <PreferenceRow
          icon="settings-outline"
          label={labels.settings}
          value={counts.settings > 0 ? labels.settingsApplied : labels.settingsUnchanged}
        />
      </PreferenceGroup>
      {accessPrompt && counts.contactLinks > 0 && (
        <Notice message={labels.linksNeedAccess} action={accessPrompt.action} />
      )}
    </>
  );
}
