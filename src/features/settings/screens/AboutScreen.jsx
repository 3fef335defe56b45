import { ScrollView, View } from "react-native";

import Mascot from "../../../shared/components/Mascot";
import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import StackScreen from "../../../shared/components/StackScreen";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { DATA_VERSION } from "../../calendar/lib/nameDays";
import { APP_VERSION } from "../lib/appVersion";

export default function AboutScreen() {
  const { strings } = useI18n();
  const { about } = strings.settings;
  return (
    <StackScreen title={about.title}>
      <ScrollView contentContainerClassName="gap-4 px-margin pb-6">
        <View className="items-center">
          <Mascot variant="celebration" width={132} />
          <Typography variant="title">{strings.common.appName}</Typography>
          <Typography color="textSecondary" className="text-center">
            {about.subtitle}
          </Typography>
        </View>
        <PreferenceGroup>
          <PreferenceRow label={about.version} value={APP_VERSION} />
          <PreferenceRow label={about.dataVersion} value={String(DATA_VERSION)} />
        </PreferenceGroup>
        <PreferenceGroup title={about.privacy}>
          <PreferenceRow icon="lock-closed-outline" {...about.localData} />
          <PreferenceRow icon="cloud-outline" {...about.systemBackup} />
        </PreferenceGroup>
        <PreferenceGroup title={about.creditsTitle}>
          {about.credits.map((credit) => (
            <PreferenceRow key={credit.label} {...credit} />
          ))}
        </PreferenceGroup>
      </ScrollView>
    </StackScreen>
  );
}
