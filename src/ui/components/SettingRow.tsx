import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { space, TOUCH, useAppTheme } from "../theme";

interface Props {
  label: string;
  detail?: string;
  /** The detail is a warning, in the error colour. */
  warns?: boolean;
  disabled?: boolean;
  /** The switch or icon at the row's end. */
  children: ReactNode;
}

/** The face of a row that is tapped as a whole. */
export function SettingRow({
  label,
  detail,
  warns,
  disabled,
  children,
}: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text
          variant="bodyLarge"
          style={disabled && { color: colors.onSurfaceDisabled }}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text
            variant="bodyMedium"
            style={{ color: warns ? colors.error : colors.onSurfaceVariant }}
          >
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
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
