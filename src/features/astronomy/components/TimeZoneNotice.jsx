import Notice from "../../../shared/components/Notice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { formatDuration } from "../lib/formatting";

/** @prop {number} clockOffsetMs How far the location's clocks are ahead of the phone's. */
export default function TimeZoneNotice({ locationLabel, clockOffsetMs }) {
  const { strings } = useI18n();
  const { localTime, aheadOfPhone, behindPhone } = strings.astronomy;
  const duration = formatDuration(Math.abs(clockOffsetMs), strings);
  const comparison = clockOffsetMs > 0 ? aheadOfPhone(duration) : behindPhone(duration);
  return <Notice message={`${localTime(locationLabel)}, ${comparison}.`} />;
}
