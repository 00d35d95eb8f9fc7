import type { Verdict } from "../../models/almanac";
import { useAppTheme } from "../theme";

/** The fill and ink that stand for good, neutral and bad across the almanac. */
export function useTone(tone: Verdict) {
  const { colors } = useAppTheme();
  return {
    good: { fill: colors.successContainer, ink: colors.onSuccessContainer },
    neutral: { fill: colors.elevation.level2, ink: colors.onSurface },
    avoid: { fill: colors.errorContainer, ink: colors.onErrorContainer },
  }[tone];
}
