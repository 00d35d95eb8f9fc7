import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import {
  openSystemSettingsAtom,
  permissionAtom,
} from "../../../atoms/permission";
import { Callout } from "../../../ui/components/Callout";
import { HAS_SYSTEM_SETTINGS } from "../../../ui/host";

export function PermissionBanner() {
  const { t } = useTranslation();
  const { notices, exactAlarms } = useAtomValue(permissionAtom);
  const open = useSetAtom(openSystemSettingsAtom);
  const denied = notices === "denied";
  if (!denied && exactAlarms !== false) {
    return null;
  }
  const blocked = HAS_SYSTEM_SETTINGS ? "denied" : "deniedInBrowser";
  const fix = {
    label: t("settings.banner.open"),
    onPress: () => open(denied ? "notifications" : "alarms"),
  };
  return (
    <Callout
      icon="bell-off-outline"
      text={t(`settings.banner.${denied ? blocked : "inexact"}`)}
      action={HAS_SYSTEM_SETTINGS ? fix : undefined}
      testID="permission-banner"
    />
  );
}
