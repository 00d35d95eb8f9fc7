import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

import { TOUCH } from "../theme";

interface Props extends Omit<ButtonProps, "children"> {
  children: string;
  large?: boolean;
}

/** Paper's button at thumb size. */
export function ActionButton({ large = false, style, ...button }: Props) {
  return (
    <Button
      accessibilityLabel={button.children}
      maxFontSizeMultiplier={1.5}
      {...button}
      style={[styles.button, style]}
      contentStyle={large ? styles.large : styles.content}
      labelStyle={large && styles.largeLabel}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 32, maxWidth: "100%" },
  content: { minHeight: TOUCH },
  large: { minHeight: 64 },
  largeLabel: { fontSize: 20, lineHeight: 28 },
});
