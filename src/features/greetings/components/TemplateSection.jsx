import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useSettings } from "../../../shared/settings/settingsQueries";
import { OCCASION_TONES } from "../lib/celebrant";
import { listTemplates } from "../lib/templates";
import TemplateRow from "./TemplateRow";

/** @prop {"nameDay" | "birthday"} occasion */
export default function TemplateSection({ occasion }) {
  const navigation = useNavigation();
  const { language, strings } = useI18n();
  const labels = strings.greetings.templates;
  const templates = listTemplates(useSettings(), occasion, language);
  const openForm = (templateIndex) =>
    navigation.navigate("GreetingTemplateForm", { occasion, templateIndex });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" weight="semibold">
          {labels.sections[occasion]}
        </Typography>
        <Chip
          tone="outline"
          icon="add"
          label={labels.addShort}
          aria-label={labels.add[occasion]}
          onPress={() => openForm(templates.length)}
        />
      </View>
      {templates.map((template, index) => (
        <TemplateRow
          key={index}
          template={template}
          tone={OCCASION_TONES[occasion]}
          onPress={() => openForm(index)}
        />
      ))}
    </View>
  );
}
