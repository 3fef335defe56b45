import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";

export default function MatchSummary({ matchedCount, contactCount }) {
  const { strings } = useI18n();
  return (
    <Card className="gap-2">
      <View accessible className="flex-row items-baseline gap-1.5">
        <Typography variant="title">{matchedCount}</Typography>
        <Typography variant="label" weight="medium" color="textSecondary" className="flex-1">
          {strings.contacts.summary(matchedCount, contactCount)}
        </Typography>
      </View>
      <View aria-hidden className="h-2 rounded-full bg-border">
        <View
          className="h-2 rounded-full bg-accent"
          style={{ width: `${(100 * matchedCount) / contactCount}%` }}
        />
      </View>
    </Card>
  );
}
