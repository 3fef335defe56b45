import { ScrollView } from "react-native";

import Card from "../../../shared/components/Card";
import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import StackScreen from "../../../shared/components/StackScreen";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { MAX_BIRTHDAY_COUNT } from "../../birthdays/lib/birthdayStorage";
import { COLUMNS, HEADER_LINE, REQUIRED_COLUMNS } from "../lib/csv/header";
import { MAX_FILE_MEGABYTES } from "../lib/fileText";

export default function FileFormatScreen() {
  const { format } = useI18n().strings.backup;
  return (
    <StackScreen title={format.title}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-6">
        <Typography color="textSecondary">{format.introduction}</Typography>
        <Card tone="birthday" className="gap-1">
          <Typography selectable variant="label" weight="bold" color="birthday">
            {HEADER_LINE}
          </Typography>
          <Typography selectable variant="label" weight="medium">
            {format.exampleRows}
          </Typography>
        </Card>
        <PreferenceGroup title={format.columnsTitle}>
          {COLUMNS.map((column) => (
            <PreferenceRow
              key={column}
              label={column}
              value={REQUIRED_COLUMNS.includes(column) ? undefined : format.optional}
              description={format.columns[column]}
            />
          ))}
        </PreferenceGroup>
        <PreferenceGroup title={format.notesTitle}>
          <PreferenceRow icon="grid-outline" {...format.spreadsheets} />
          <PreferenceRow icon="call-outline" {...format.phones} />
          <PreferenceRow icon="copy-outline" {...format.duplicates} />
          <PreferenceRow
            icon="speedometer-outline"
            {...format.limits(MAX_FILE_MEGABYTES, MAX_BIRTHDAY_COUNT)}
          />
          <PreferenceRow icon="phone-portrait-outline" {...format.transferFile} />
        </PreferenceGroup>
      </ScrollView>
    </StackScreen>
  );
}
