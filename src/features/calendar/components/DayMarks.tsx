import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { drawableColor } from "../../../ui/palette";
import { corner, useAppTheme } from "../../../ui/theme";

interface LunarMarkProps {
  important: boolean;
  children: string;
}

interface EventDotProps {
  color: string;
}

/** Seven columns leave no room for more. A cell's label says it all aloud. */
export const GRID_TEXT_SCALE = 1.2;

/** The lunar day of a cell, highlighted when it is an important one. */
export function LunarMark({ important, children }: LunarMarkProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.lunar, important && { backgroundColor: colors.tertiary }]}
    >
      <Text
        variant="labelSmall"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={[
          styles.lunarText,
          { color: important ? colors.onTertiary : colors.onSurfaceVariant },
        ]}
      >
        {children}
      </Text>
    </View>
  );
}

export function EventDot({ color }: EventDotProps) {
  const { colors, dark } = useAppTheme();
  // The palette's colours are too deep to show on a dark cell by themselves.
  const rim = dark && { borderWidth: 1, borderColor: colors.onSurfaceVariant };
  return (
    <View
      style={[styles.dot, { backgroundColor: drawableColor(color) }, rim]}
      testID="event-dot"
    />
  );
}

export const DOT_SIZE = 8;

const styles = StyleSheet.create({
  lunar: { minWidth: 20, borderRadius: corner.full, paddingHorizontal: 3 },
  lunarText: { textAlign: "center", letterSpacing: 0 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: corner.full },
});
