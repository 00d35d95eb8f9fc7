import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { roomForPresetAtom, routinesAtom } from "../../../atoms/routines";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import type { Routine } from "../../../models/flow";
import { ActionButton } from "../../../ui/components/ActionButton";
import { EmptyState } from "../../../ui/components/EmptyState";
import { ListWithAdd } from "../../../ui/components/ListWithAdd";
import { Screen } from "../../../ui/components/Screen";
import { KEYBOARD_PROPS } from "../../../ui/components/ScrollBody";
import { Section } from "../../../ui/components/Section";
import { space } from "../../../ui/theme";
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
      <ListWithAdd
        {...KEYBOARD_PROPS}
        data={routines}
        keyExtractor={(routine) => routine.id}
        renderItem={renderPreset}
        ListHeaderComponent={Header}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-plus"
            title={t("timer.presets.empty")}
            hint={t("timer.presets.emptyHint")}
          />
        }
        add={{
          label: t("timer.presets.add"),
          showLabel: routines.length === 0 && !low,
          onPress: create,
          testID: "preset-add",
        }}
      />
      {menuFor && (
        <PresetSheet routine={menuFor} onClosed={() => setMenuFor(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg } });
