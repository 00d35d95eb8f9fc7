import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { corner, TOUCH } from "../theme";

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  testID?: string;
}

/** Paper's icon button at thumb size, with the label that it must have. */
export function IconAction({ label, color, ...button }: Props) {
  return (
    <IconButton
      {...button}
      accessibilityLabel={label}
      iconColor={color}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, borderRadius: corner.full, margin: 0 },
});
