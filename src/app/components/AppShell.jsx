import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";

import BirthdayMenuRows from "../../features/birthdays/components/BirthdayMenuRows";
import GreetSheetHost from "../../features/greetings/components/GreetSheetHost";
import Layer from "../../shared/components/Layer";
import { useDialogStore } from "../../shared/stores/dialogStore";
import NavigationProvider from "../navigation/NavigationProvider";
import StackNavigator from "../navigation/StackNavigator";
import BackgroundSync from "./BackgroundSync";
import Dialog from "./Dialog";
import Toast from "./Toast";

/** The layers of the interface, from the bottom: screens, sheets, dialog, toast. */
export default function AppShell() {
  const dialog = useDialogStore((state) => state.dialog);
  return (
    <NavigationProvider>
      <BottomSheetModalProvider>
        <Layer className="flex-1">
          <StackNavigator />
        </Layer>
        <GreetSheetHost BirthdayMenuRows={BirthdayMenuRows} />
      </BottomSheetModalProvider>
      {dialog && <Dialog {...dialog} />}
      <Toast />
      <BackgroundSync />
    </NavigationProvider>
  );
}
