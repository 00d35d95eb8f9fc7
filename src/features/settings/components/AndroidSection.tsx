import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import {
  openSystemSettingsAtom,
  permissionAtom,
} from "../../../atoms/permission";
import { Section } from "../../../ui/components/Section";
import { space, TOUCH, useAppTheme } from "../../../ui/theme";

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
          style={styles.row}
          testID={`system-${page}`}
        >
          <>
            <View style={styles.words}>
              <Text variant="bodyLarge">{t(`settings.android.${page}`)}</Text>
              <Text
                variant="bodyMedium"
                style={{ color: colors.onSurfaceVariant }}
              >
                {t(`settings.android.${state}`)}
              </Text>
            </View>
            <Icon source="open-in-new" size={24} color={colors.primary} />
          </>
        </TouchableRipple>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: TOUCH,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
