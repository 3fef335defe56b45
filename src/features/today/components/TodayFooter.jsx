import { View } from "react-native";

import SunMoonStrip from "../../astronomy/components/SunMoonStrip";
import MissedCelebrants from "../../greetings/components/MissedCelebrants";
import ReminderPrompt from "../../reminders/components/ReminderPrompt";
import NextDays from "./NextDays";

/** Everything below the list of today's celebrants. */
export default function TodayFooter({ yesterday, nextDays }) {
  return (
    <>
      <MissedCelebrants celebrants={yesterday.celebrants} />
      <View className="gap-3 pb-2 pt-2">
        <ReminderPrompt />
        <SunMoonStrip />
      </View>
      <NextDays days={nextDays} />
    </>
  );
}
