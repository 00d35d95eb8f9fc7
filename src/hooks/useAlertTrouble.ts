import { useAtomValue, useSetAtom } from "jotai";
import { Platform } from "react-native";

import { openSystemSettingsAtom, permissionAtom } from "../atoms/permission";

/** What keeps notices from coming on time, if anything, and the way to mend it. */
export function useAlertTrouble() {
  const { notices, exactAlarms } = useAtomValue(permissionAtom);
  const openSettings = useSetAtom(openSystemSettingsAtom);
  const denied = notices === "denied";
  if (!denied && exactAlarms !== false) {
    return undefined;
  }
  const mend = () => openSettings(denied ? "notifications" : "alarms");
  // A page cannot open its browser's settings.
  return { denied, mend: Platform.OS === "web" ? undefined : mend };
}
