import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { space, useAppTheme } from "../theme";

interface Props {
  icon: string;
  title: string;
  hint: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.box}>
      <Icon source={icon} size={40} color={colors.primary} />
      <Text variant="titleMedium" style={styles.centred}>
        {title}
      </Text>
      <Text
        variant="bodyMedium"
        style={[styles.centred, { color: colors.onSurfaceVariant }]}
      >
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: space.sm, padding: space.lg },
  centred: { textAlign: "center" },
});
