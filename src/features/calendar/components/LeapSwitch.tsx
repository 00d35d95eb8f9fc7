import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../ui/components/SwitchRow";

interface Props {
  available: boolean;
  value: boolean;
  onChange: (leap: boolean) => void;
  testID: string;
}

export function LeapSwitch({ available, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...row}
      label={t("calendar.leapMonth")}
      hint={available ? undefined : t("calendar.converter.noLeapTwin")}
      disabled={!available}
    />
  );
}
