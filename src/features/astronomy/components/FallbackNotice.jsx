import Button from "../../../shared/components/Button";
import Notice from "../../../shared/components/Notice";
import { useOpenSystemSettingsMutation } from "../../../shared/hooks/useOpenSystemSettingsMutation";
import { useI18n } from "../../../shared/providers/I18nProvider";

/** Says why `location` is not the phone's current position, and offers both remedies. */
export default function FallbackNotice({ location, onChooseCity, onLocate }) {
  const { astronomy, common } = useI18n().strings;
  const { mutate: openSystemSettings } = useOpenSystemSettingsMutation();
  const { cityName, fallbackReason } = location;

  const requestAction = {
    icon: "navigate-outline",
    label: astronomy.useMyLocation,
    onPress: onLocate,
  };
  const retryAction = { icon: "refresh", label: common.retry, onPress: onLocate };
  const actionsByReason = {
    undetermined: requestAction,
    denied: requestAction,
    blocked: {
      icon: "settings-outline",
      label: common.openSystemSettings,
      onPress: openSystemSettings,
    },
    servicesOff: retryAction,
    timedOut: retryAction,
    failed: retryAction,
  };
  const deviceAction = actionsByReason[fallbackReason];
  const sentences = [
    astronomy.fallbackReasons[fallbackReason],
    cityName === null ? astronomy.timesForLastPosition : astronomy.timesForAthens,
  ];
  return (
    <>
      <Notice
        message={sentences.filter(Boolean).join(" ")}
        action={{ label: astronomy.chooseCity, onPress: onChooseCity }}
      />
      {deviceAction && <Button tone="outline" {...deviceAction} />}
    </>
  );
}
