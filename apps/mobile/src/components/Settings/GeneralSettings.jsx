import { useNavigation } from "@react-navigation/native";
import Languages from "lucide-react-native/icons/languages";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import { OptionSheet } from "@/components/common/OptionSheet";
import { Row } from "@/components/common/Row";
import { RowGroup } from "@/components/common/RowGroup";
import { ToggleRow } from "@/components/common/Toggle";
import { useLockSwitch } from "@/hooks/useLockSwitch";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import { useText } from "@/hooks/useText";
import { LANGUAGE_NAMES } from "@/utils/languages";

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

export function GeneralSettings() {
  const { t, language } = useText();
  const navigation = useNavigation();
  const city = useSetting("city");
  const updateSettings = useUpdateSettings();
  const { needsCredential, ...lockSwitch } = useLockSwitch();

  return (
    <RowGroup>
      <OptionSheet
        title={t("settings.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
      >
        {(openSheet, option) => (
          <Row
            testID="open-language"
            icon={Languages}
            label={t("settings.language")}
            detail={option.label}
            onPress={openSheet}
          />
        )}
      </OptionSheet>
      <Row
        testID="open-city"
        icon={MapPin}
        label={t("city.title")}
        detail={city?.name ?? t("city.none")}
        onPress={() => navigation.navigate("city")}
      />
      <ToggleRow
        icon={Lock}
        label={t("lock.title")}
        detail={needsCredential ? t("lock.needsPasscode") : t("lock.detail")}
        {...lockSwitch}
      />
    </RowGroup>
  );
}
