import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { Verdict } from "../../models/almanac";
import { corner, space } from "../theme";
import { useTone } from "./useTone";

interface Props {
  tone: Verdict;
  children: string;
}

export function Tag({ tone, children }: Props) {
  const { fill, ink } = useTone(tone);
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.5}
        style={[styles.text, { color: ink }]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    borderRadius: corner.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  text: { textAlign: "center" },
});
