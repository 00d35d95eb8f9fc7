import { Platform } from "react-native";

/** A page cannot open its browser's settings, so there it only says how. */
export const HAS_SYSTEM_SETTINGS = Platform.OS !== "web";
