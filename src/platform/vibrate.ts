import { trigger } from "react-native-haptic-feedback";

const FEEL = { tap: "soft", step: "impactMedium" } as const;

/** Never throws: the library catches a refusal by the phone itself. */
export function vibrate(kind: keyof typeof FEEL): void {
  trigger(FEEL[kind]);
}
