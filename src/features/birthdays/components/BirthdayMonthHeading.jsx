import Divider from "../../../shared/components/Divider";
import Typography from "../../../shared/components/Typography";
import { formatMonth } from "../../../shared/i18n/formatDate";
import { getYear } from "../../../shared/lib/dates";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";

/** The month of `date`, with its year unless that is the current one. */
export default function BirthdayMonthHeading({ date, hasDivider }) {
  const { language } = useI18n();
  const isCurrentYear = getYear(date) === getYear(useLocalDay().currentDate);
  const month = formatMonth(date, language);
  return (
    <>
      {hasDivider && <Divider className="mb-1 mt-3" />}
      <Typography role="heading" variant="caption" color="textSecondary" className="pb-0.5 pt-2">
        {isCurrentYear ? month : `${month} ${getYear(date)}`}
      </Typography>
    </>
  );
}
