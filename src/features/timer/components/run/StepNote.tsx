import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { stepOf } from "../../../../core/run";
import type { Run } from "../../../../models/run";
import { corner, space, useAppTheme } from "../../../../ui/theme";

interface Props {
  run: Run;
  ink: string;
}

/** A reminder's note is a large alert; another step's is a line of text. */
export function StepNote({ run, ink }: Props) {
  const { colors, steps } = useAppTheme();
  const { note, type } = stepOf(run);
  if (!note) {
    return null;
  }
  if (type !== "reminder") {
    return (
      <Text
        variant="bodyLarge"
        style={[styles.plain, { color: ink }]}
        testID="run-note"
      >
        {note}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.alert, { backgroundColor: colors.surface }]}
      testID="run-note"
    >
      <Icon source="bell-ring" size={28} color={steps.reminder.mark} />
      <Text
        variant={note.length > 80 ? "bodyLarge" : "titleLarge"}
        style={styles.words}
      >
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { textAlign: "center" },
  alert: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: corner.lg,
  },
  words: { flex: 1 },
});
