import { useTranslation } from "react-i18next";

import { useAlertTrouble } from "../../../hooks/useAlertTrouble";
import { Callout } from "../../../ui/components/Callout";

export function PermissionBanner() {
  const { t } = useTranslation();
  const trouble = useAlertTrouble();
  if (!trouble) {
    return null;
  }
  const { denied, mend } = trouble;
  const blocked = mend ? "denied" : "deniedInBrowser";
  return (
    <Callout
      icon="bell-off-outline"
      text={t(`settings.banner.${denied ? blocked : "inexact"}`)}
      action={mend && { label: t("settings.banner.open"), onPress: mend }}
      testID="permission-banner"
    />
  );
}
