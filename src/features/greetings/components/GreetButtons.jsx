import { View } from "react-native";

import Button from "../../../shared/components/Button";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useGreetActions } from "../hooks/useGreetActions";

/** @prop {string} [dialNumber] Without one, sharing is the only way to greet. */
export default function GreetButtons({ celebrant, greeting, dialNumber, onDone }) {
  const { greetings } = useI18n().strings;
  const isLargeText = useIsLargeText();
  const { startCall, openSms, shareGreeting } = useGreetActions({
    celebrant,
    greeting,
    dialNumber,
    onDone,
  });

  if (!dialNumber) {
    return (
      <Button
        className="mt-3"
        icon="share-social"
        label={greetings.shareGreeting}
        onPress={shareGreeting}
      />
    );
  }
  const widthClass = isLargeText ? "" : "grow";
  return (
    <View className={`gap-2 pt-2 ${isLargeText ? "" : "flex-row"}`}>
      <Button
        className={widthClass}
        tone="neutral"
        icon="call"
        label={greetings.call}
        onPress={startCall}
      />
      <Button className={widthClass} icon="chatbubble" label={greetings.sms} onPress={openSms} />
      <Button
        tone="neutral"
        icon="share-social"
        label={isLargeText ? greetings.share : undefined}
        aria-label={greetings.share}
        onPress={shareGreeting}
      />
    </View>
  );
}
