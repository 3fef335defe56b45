import { View } from "react-native";

import Button from "../../../shared/components/Button";
import { useI18n } from "../../../shared/providers/I18nProvider";

/**
 * Ignores `selectedLinks`, or restores them when all are ignored.
 * @prop {Function} onSetIgnored Receives the links that change, and their new `ignored`.
 */
export default function SelectionBar({ selectedLinks, onSelectAll, onSetIgnored }) {
  const { strings } = useI18n();
  const isRestoring = selectedLinks.length > 0 && selectedLinks.every((link) => link.ignored);
  const changingLinks = selectedLinks.filter((link) => link.ignored === isRestoring);
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border px-margin py-2">
      <Button
        tone="neutral"
        className="grow"
        label={strings.contacts.selectAll}
        onPress={onSelectAll}
      />
      <Button
        className="grow"
        label={isRestoring ? strings.contacts.restore : strings.contacts.ignore}
        disabled={selectedLinks.length === 0}
        onPress={() => onSetIgnored(changingLinks, !isRestoring)}
      />
    </View>
  );
}
