import { getLocales } from "react-native-localize";

export function languages(): string[] {
  return [...new Set(getLocales().map((locale) => locale.languageCode))];
}
