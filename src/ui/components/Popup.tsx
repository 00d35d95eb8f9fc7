import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal, Text } from "react-native-paper";

import { space, useAppTheme } from "../theme";

interface Props {
  title: string;
  onDismiss: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** A Material dialog whose content scrolls. It is open while it is rendered. */
export function Popup({ title, onDismiss, actions, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.around}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.elevation.level3 },
        ]}
      >
        <View role="dialog" aria-label={title} style={styles.inside}>
          <Text variant="headlineSmall" role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  around: { padding: space.xl, alignItems: "center" },
  dialog: { width: "100%", maxWidth: 480, maxHeight: "100%", borderRadius: 28 },
  inside: { flexShrink: 1 },
  title: { padding: space.xl, paddingBottom: space.lg },
  content: { paddingHorizontal: space.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.sm,
    padding: space.lg,
  },
});
