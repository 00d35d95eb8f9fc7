import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { space, useAppTheme } from "../theme";

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.section}>
      <Text
        variant="titleSmall"
        role="heading"
        style={{ color: colors.primary }}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
