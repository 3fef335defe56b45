import Button from "../../shared/components/Button";
import Sheet from "../../shared/components/sheets/Sheet";
import { useI18n } from "../../shared/providers/I18nProvider";

/** A sheet around an inline picker. Its button passes `draftTime` to `onSelect` and closes it. */
export default function TimeSheet({ title, draftTime, onSelect, onClose, children }) {
  const { strings } = useI18n();

  function saveTime() {
    onSelect(draftTime);
    onClose();
  }

  return (
    // A vertical drag has to turn the picker's wheels, not move the sheet.
    <Sheet title={title} onClose={onClose} enableContentPanningGesture={false}>
      {children}
      <Button label={strings.common.save} onPress={saveTime} className="mt-2" />
    </Sheet>
  );
}
