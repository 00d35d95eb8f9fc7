import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { controlRunAtom } from "../../../../atoms/run";
import { ActionButton } from "../../../../ui/components/ActionButton";

interface Props {
  colors: { fill: string; onFill: string };
}

/** Never put where Pause will be: a double tap must not pause the next step. */
export function ContinueButton({ colors }: Props) {
  const { t } = useTranslation();
  const control = useSetAtom(controlRunAtom);
  return (
    <ActionButton
      large
      mode="contained"
      icon="arrow-right"
      buttonColor={colors.onFill}
      textColor={colors.fill}
      onPress={() => control("continue")}
      testID="run-continue"
    >
      {t("timer.control.continue")}
    </ActionButton>
  );
}
