import { StyleSheet, View } from "react-native";
import { Switch, Text, TouchableRipple } from "react-native-paper";

import { space, TOUCH, useAppTheme } from "../theme";

interface Props {
  label: string;
  hint?: string;
  /** Shown in the error colour, in place of the hint. */
  warning?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  warning,
  value,
  onChange,
  disabled,
  testID,
}: Props) {
  const { colors } = useAppTheme();
  const detail = warning ?? hint;
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      aria-label={warning ? `${label}, ${warning}` : label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      testID={testID}
    >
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
              style={{
                color: warning ? colors.error : colors.onSurfaceVariant,
              }}
            >
              {detail}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.picture}>
          <Switch value={value} disabled={disabled} />
        </View>
      </View>
    </TouchableRipple>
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
  picture: { pointerEvents: "none" },
});
