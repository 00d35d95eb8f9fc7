import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { lockedCueMinutesAtom } from "../../../../atoms/run";
import { preferencesAtom } from "../../../../atoms/settings";
import { useAlertTrouble } from "../../../../hooks/useAlertTrouble";
import { Callout } from "../../../../ui/components/Callout";

/** Says what will not be heard once the phone is locked, and how to mend it. */
export const LockedAlertsNote = memo(function LockedAlertsNoteView() {
  const { t } = useTranslation();
  const trouble = useAlertTrouble();
  const { timerNotify } = useAtomValue(preferencesAtom);
  const minutes = useAtomValue(lockedCueMinutesAtom);
  if (!timerNotify) {
    return null;
  }

  if (trouble) {
    const { denied, mend } = trouble;
    return (
      <Callout
        icon="bell-off-outline"
        text={t(denied ? "timer.alerts.off" : "timer.alerts.inexact")}
        action={mend && { label: t("timer.alerts.fix"), onPress: mend }}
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
