import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { foregroundAtom } from "../atoms/devices";
import { toastAtom } from "../atoms/feedback";
import { CONTENT_WIDTH } from "../ui/theme";

const SHOW_MS = 7000;
/** Clears the tab bar with a FAB above it, and the run's two rows of controls. */
const ABOVE_CONTROLS = 136;

export function ToastBar() {
  const { t } = useTranslation();
  const [toast, setToast] = useAtom(toastAtom);
  const foreground = useAtomValue(foregroundAtom);
  const { bottom } = useSafeAreaInsets();

  // Timed here, so that one raised while the phone was locked is still seen.
  useEffect(() => {
    if (toast && foreground) {
      const timer = setTimeout(() => setToast(null), SHOW_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, foreground, setToast]);

  return (
    toast && (
      <Snackbar
        visible
        duration={Infinity}
        onDismiss={() => setToast(null)}
        onIconPress={() => setToast(null)}
        iconAccessibilityLabel={t("common.close")}
        action={toast.undo && { label: t("common.undo"), onPress: toast.undo }}
        wrapperStyle={[
          styles.wrapper,
          { bottom: ABOVE_CONTROLS, paddingBottom: bottom },
        ]}
        testID="toast"
      >
        {toast.text}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: CONTENT_WIDTH, alignSelf: "center" },
});
