import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import type { ComponentProps } from "react";

interface Props {
  name: string;
  size: number;
  color?: string;
}

type GlyphName = ComponentProps<typeof MaterialDesignIcons>["name"];

/** Draws every icon. Icons are decoration: each control has its own label. */
export function Glyph({ name, size, color }: Props) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as GlyphName}
      color={color}
      size={size}
    />
  );
}
