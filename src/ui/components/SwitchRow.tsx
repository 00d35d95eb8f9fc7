import { StyleSheet, View } from "react-native";
import { Switch, TouchableRipple } from "react-native-paper";

import { SettingRow } from "./SettingRow";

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
      <SettingRow
        label={label}
        detail={warning ?? hint}
        warns={Boolean(warning)}
        disabled={disabled}
      >
        <View aria-hidden style={styles.picture}>
          <Switch value={value} disabled={disabled} />
        </View>
      </SettingRow>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: "none" },
});
