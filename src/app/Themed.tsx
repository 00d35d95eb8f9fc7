import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { useAtomValue } from "jotai";
import { type ComponentProps, type ReactNode, useEffect } from "react";
import { Appearance, StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { themeChoiceAtom } from "../atoms/settings";
import { dayTheme, nightTheme } from "../ui/theme";

interface Props {
  children: ReactNode;
}

type GlyphName = ComponentProps<typeof MaterialDesignIcons>["name"];

/** Icons are decoration: every control has its own label. */
const SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as GlyphName}
      color={color}
      size={size}
    />
  ),
};

export function Themed({ children }: Props) {
  const choice = useAtomValue(themeChoiceAtom);
  const system = useColorScheme();
  const dark = (choice === "system" ? system : choice) === "dark";

  useEffect(() => {
    // Pickers and the keyboard follow the choice too. A browser has no such call.
    Appearance.setColorScheme?.(choice === "system" ? "unspecified" : choice);
  }, [choice]);

  return (
    <PaperProvider theme={dark ? nightTheme : dayTheme} settings={SETTINGS}>
      <StatusBar barStyle={dark ? "light-content" : "dark-content"} />
      {children}
    </PaperProvider>
  );
}
