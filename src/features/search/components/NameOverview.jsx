import { View } from "react-native";

import Notice from "../../../shared/components/Notice";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { getNameLabel, getSaintLabel } from "../../calendar/lib/labels";
import { describeDateRule } from "../lib/describeDateRule";
import FeastDateCard from "./FeastDateCard";
import NameVariants from "./NameVariants";
import OtherFeasts from "./OtherFeasts";

/** Everything in Name Detail above the linked contacts. */
export default function NameOverview({ nameDay, name, period }) {
  const { language } = useI18n();
  const label = getNameLabel(nameDay, language, name);
  const ruleDescription = describeDateRule(nameDay, language);
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Typography role="heading" variant="display">
          {label}
        </Typography>
        {label !== name && (
          <Typography
            accessibilityLanguage="el"
            variant="title"
            weight="regular"
            color="textSecondary"
          >
            {name}
          </Typography>
        )}
      </View>
      <Typography weight="medium" color="textSecondary" className="pb-3">
        {getSaintLabel(nameDay, language)}
      </Typography>
      <FeastDateCard nameDay={nameDay} period={period} />
      {ruleDescription && <Notice className="mt-2" message={ruleDescription} />}
      <NameVariants nameDay={nameDay} name={name} />
      <OtherFeasts nameDay={nameDay} name={name} period={period} />
    </View>
  );
}
