import { useAtomValue, useSetAtom } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import {
  openSystemSettingsAtom,
  permissionAtom,
} from "../../../../atoms/permission";
import { lockedCueMinutesAtom } from "../../../../atoms/run";
import { preferencesAtom } from "../../../../atoms/settings";
import { Callout } from "../../../../ui/components/Callout";
import { HAS_SYSTEM_SETTINGS } from "../../../../ui/host";

/** Says what will not be heard once the phone is locked, and how to mend it. */
export const LockedAlertsNote = memo(function LockedAlertsNoteView() {
  const { t } = useTranslation();
  const { notices, exactAlarms } = useAtomValue(permissionAtom);
  const { timerNotify } = useAtomValue(preferencesAtom);
  const minutes = useAtomValue(lockedCueMinutesAtom);
  const openSettings = useSetAtom(openSystemSettingsAtom);
  if (!timerNotify) {
    return null;
  }

  const denied = notices === "denied";
  if (denied || exactAlarms === false) {
    const fix = {
      label: t("timer.alerts.fix"),
      onPress: () => openSettings(denied ? "notifications" : "alarms"),
    };
    return (
      <Callout
        icon="bell-off-outline"
        text={t(denied ? "timer.alerts.off" : "timer.alerts.inexact")}
        action={HAS_SYSTEM_SETTINGS ? fix : undefined}
        testID="run-alerts"
      />
    );
  }
  return minutes === undefined ? null : (
    <Callout
      icon="lock-clock"
      text={t("timer.alerts.limited", { minutes })}
      testID="run-alerts"
    />
  );
});
