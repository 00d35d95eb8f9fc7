import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { questionAtom } from "../atoms/feedback";
import { ActionButton } from "../ui/components/ActionButton";
import { Popup } from "../ui/components/Popup";
import { useAppTheme } from "../ui/theme";

export function QuestionDialog() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const question = useAtomValue(questionAtom);
  if (!question) {
    return null;
  }
  const { title, body, yes, no, destructive, answer } = question;
  return (
    <Popup
      title={title}
      onDismiss={() => answer(false)}
      actions={
        <>
          {no !== null && (
            <ActionButton onPress={() => answer(false)} testID="confirm-no">
              {no ?? t("common.cancel")}
            </ActionButton>
          )}
          <ActionButton
            textColor={destructive ? colors.error : undefined}
            onPress={() => answer(true)}
            testID="confirm-yes"
          >
            {yes}
          </ActionButton>
        </>
      }
    >
      <Text variant="bodyMedium">{body}</Text>
    </Popup>
  );
}
