import { Pressable, StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { corner, space, TOUCH } from "../../../../ui/theme";

interface Props {
  icon: string;
  label: string;
  /** `minor` shows its label, `major` is a bare icon, `main` the filled one. */
  rank: "minor" | "major" | "main";
  colors: { fill: string; onFill: string };
  disabled?: boolean;
  onPress: () => void;
  testID: string;
}

const ICON_SIZES = { minor: 24, major: 36, main: 44 };

/** A control drawn on the step's colour, where Paper's tones would not read. */
export function RunButton({ icon, label, rank, colors, ...press }: Props) {
  const { fill, onFill } = colors;
  const background = {
    minor: undefined,
    major: `${onFill}29`,
    main: onFill,
  }[rank];
  return (
    <Pressable
      {...press}
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        styles[rank],
        { backgroundColor: background },
        pressed && styles.pressed,
        press.disabled && styles.disabled,
      ]}
    >
      <Icon
        source={icon}
        size={ICON_SIZES[rank]}
        color={rank === "main" ? fill : onFill}
      />
      {rank === "minor" && (
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { color: onFill }]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: corner.full },
  minor: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingVertical: space.xs,
  },
  major: { flex: 1, height: 56, justifyContent: "center" },
  main: { flex: 2, height: 68, justifyContent: "center" },
  label: { textAlign: "center", letterSpacing: 0 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
