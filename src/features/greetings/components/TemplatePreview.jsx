import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { createGreeting } from "../lib/templates";

export default function TemplatePreview({ template, tone }) {
  const labels = useI18n().strings.greetings.templates;
  const greeting = createGreeting(template.trim(), { displayName: labels.previewName });
  return (
    <View className="gap-1.5">
      <Typography variant="caption" color="textSecondary" className="px-1">
        {labels.preview(labels.previewName)}
      </Typography>
      <Card tone={tone}>
        <Typography weight="medium" color={greeting === "" ? "textSecondary" : "textPrimary"}>
          {greeting === "" ? labels.previewHint : greeting}
        </Typography>
      </Card>
    </View>
  );
}
