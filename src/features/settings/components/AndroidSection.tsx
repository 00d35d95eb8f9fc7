import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Icon, TouchableRipple } from "react-native-paper";

import {
  openSystemSettingsAtom,
  permissionAtom,
} from "../../../atoms/permission";
import { Section } from "../../../ui/components/Section";
import { SettingRow } from "../../../ui/components/SettingRow";
import { useAppTheme } from "../../../ui/theme";

/** The system settings that can hold an alarm back, each with its state. */
export function AndroidSection() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { exactAlarms, batteryRestricted } = useAtomValue(permissionAtom);
  const open = useSetAtom(openSystemSettingsAtom);
  if (exactAlarms === undefined) {
    return null;
  }
  const rows = [
    ["alarms", exactAlarms ? "alarmsOn" : "alarmsOff"],
    ["battery", batteryRestricted ? "batteryLimited" : "batteryFree"],
    ["hibernation", "hibernationHint"],
  ] as const;

  return (
    <Section title={t("settings.android.title")}>
      {rows.map(([page, state]) => (
        <TouchableRipple
          key={page}
          role="button"
          onPress={() => open(page)}
          testID={`system-${page}`}
        >
          <SettingRow
            label={t(`settings.android.${page}`)}
            detail={t(`settings.android.${state}`)}
          >
            <Icon source="open-in-new" size={24} color={colors.primary} />
          </SettingRow>
        </TouchableRipple>
      ))}
    </Section>
  );
}
