import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { drawableColor, isPale } from "../palette";
import { corner } from "../theme";

interface Props {
  /** A backup may hold any text here; an unknown icon is drawn as a star. */
  icon: string;
  color: string;
  size?: number;
}

/** An icon on a disc of colour. */
export function Emblem({ icon, color, size = 40 }: Props) {
  const fill = drawableColor(color);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon
        source={Object.hasOwn(glyphs, icon) ? icon : "star"}
        size={size * 0.6}
        color={isPale(fill) ? "#000000" : "#FFFFFF"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.full,
  },
});
