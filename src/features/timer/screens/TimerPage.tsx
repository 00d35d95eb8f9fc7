import { FlashList } from "@shopify/flash-list";
import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FAB } from "react-native-paper";

import { roomForPresetAtom, routinesAtom } from "../../../atoms/routines";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import type { Routine } from "../../../models/flow";
import { ActionButton } from "../../../ui/components/ActionButton";
import { EmptyState } from "../../../ui/components/EmptyState";
import { Screen } from "../../../ui/components/Screen";
import { KEYBOARD_PROPS } from "../../../ui/components/ScrollBody";
import { Section } from "../../../ui/components/Section";
import { KEEP_OFFSET } from "../../../ui/lists";
import { CONTENT_WIDTH, space } from "../../../ui/theme";
import { useRoom } from "../../../ui/useRoom";
import { PresetCard } from "../components/PresetCard";
import { PresetSheet } from "../components/PresetSheet";
import { QuickStart } from "../components/QuickStart";
import { RunBar } from "../components/RunBar";
import { useStartFlow } from "../hooks/useStartFlow";

function Header() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <RunBar card />
      <QuickStart />
      <Section title={t("timer.presets.title")} />
    </View>
  );
}

export function TimerPage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routines = useAtomValue(routinesAtom);
  const hasRoom = useSetAtom(roomForPresetAtom);
  const startFlow = useStartFlow();
  const { low } = useRoom();
  const [menuFor, setMenuFor] = useState<Routine>();

  function create() {
    if (hasRoom()) {
      navigation.navigate("FlowEditor", {});
    }
  }

  const renderPreset = useCallback(
    ({ item }: { item: Routine }) => (
      <PresetCard routine={item} onStart={startFlow} onMenu={setMenuFor} />
    ),
    [startFlow],
  );

  return (
    <Screen
      page
      title={t("common.page.timer")}
      actions={
        <ActionButton
          icon="av-timer"
          onPress={() => navigation.navigate("Stopwatch")}
          testID="watch-open"
        >
          {t("stopwatch.title")}
        </ActionButton>
      }
    >
      <View style={styles.column}>
        <FlashList
          {...KEYBOARD_PROPS}
          data={routines}
          keyExtractor={(routine) => routine.id}
          renderItem={renderPreset}
          maintainVisibleContentPosition={KEEP_OFFSET}
          contentContainerStyle={styles.list}
          ListHeaderComponent={Header}
          ListEmptyComponent={
            <EmptyState
              icon="playlist-plus"
              title={t("timer.presets.empty")}
              hint={t("timer.presets.emptyHint")}
            />
          }
        />
        <FAB
          icon="plus"
          label={routines.length === 0 && !low ? t("timer.presets.add") : ""}
          accessibilityLabel={t("timer.presets.add")}
          onPress={create}
          style={styles.fab}
          testID="preset-add"
        />
      </View>
      {menuFor && (
        <PresetSheet routine={menuFor} onClosed={() => setMenuFor(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
  },
  list: { paddingHorizontal: space.lg, paddingBottom: 88 },
  header: { gap: space.lg },
  fab: { position: "absolute", right: space.lg, bottom: space.lg },
});
