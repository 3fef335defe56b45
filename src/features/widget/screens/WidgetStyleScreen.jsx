import { ScrollView, View } from "react-native";

import Button from "../../../shared/components/Button";
import Notice from "../../../shared/components/Notice";
import SegmentedChoice from "../../../shared/components/SegmentedChoice";
import StackScreen from "../../../shared/components/StackScreen";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings, useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import StyleCard from "../components/StyleCard";
import { usePinWidgetMutation } from "../queries/widgetMutations";

const WIDGET_STYLES = ["A", "B"];

export default function WidgetStyleScreen() {
  const { strings } = useI18n();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const { mutate: pinWidget, data: isPinOffered, isError: isPinError } = usePinWidgetMutation();
  return (
    <StackScreen title={strings.widget.title}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-6">
        <SegmentedChoice
          options={WIDGET_STYLES.map((value) => ({
            value,
            label: strings.widget.styleName(value),
          }))}
          selectedValue={settings.widgetStyle}
          onSelect={(widgetStyle) => updateSettings({ widgetStyle })}
        />
        <View role="radiogroup" className="gap-3">
          {WIDGET_STYLES.map((widgetStyle) => (
            <StyleCard
              key={widgetStyle}
              widgetStyle={widgetStyle}
              isSelected={widgetStyle === settings.widgetStyle}
              onPress={() => updateSettings({ widgetStyle })}
            />
          ))}
        </View>
        {isPinOffered === false || isPinError ? (
          <Notice message={strings.widget.addManually} />
        ) : (
          <Button icon="add" label={strings.widget.add} onPress={pinWidget} />
        )}
        <Typography variant="caption" color="textSecondary" className="text-center">
          {strings.widget.resizeHint}
        </Typography>
      </ScrollView>
    </StackScreen>
  );
}
