import { View } from "react-native";
// React Native's own ScrollView loses its swipes to the sheet on Android.
import { ScrollView } from "react-native-gesture-handler";

import Chip from "../../../shared/components/Chip";
import { fillTemplate, getTemplateLabel } from "../lib/templates";

export default function TemplateChips({ templates, selectedTemplate, onSelect }) {
  return (
    <View className="-mx-margin pt-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-margin">
          {templates.map((template) => (
            <Chip
              key={template}
              label={getTemplateLabel(template)}
              aria-label={fillTemplate(template, "")}
              isSelected={template === selectedTemplate}
              onPress={() => onSelect(template)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
