import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { isQuick, stepOf } from "../../../../core/run";
import type { Run } from "../../../../models/run";
import { IconAction } from "../../../../ui/components/IconAction";
import { Screen } from "../../../../ui/components/Screen";
import { isPale } from "../../../../ui/palette";
import { space, useAppTheme } from "../../../../ui/theme";
import { FlowProgress } from "./FlowProgress";
import { LockedAlertsNote } from "./LockedAlertsNote";
import { RunControls } from "./RunControls";
import { StepHeading } from "./StepHeading";
import { StepNote } from "./StepNote";
import { StepRing } from "./StepRing";
import { StepsDialog } from "./StepsDialog";

interface Props {
  run: Run;
}

export function ActiveRun({ run }: Props) {
  const { t } = useTranslation();
  const { steps } = useAppTheme();
  const { width, height } = useSafeAreaFrame();
  const focused = useIsFocused();
  const [listOpen, setListOpen] = useState(false);
  const colors = steps[stepOf(run).type];
  const ink = colors.onFill;
  const quick = isQuick(run.flow);
  const wide = width > height;
  const ring = <StepRing run={run} ink={ink} />;

  return (
    <Screen
      title={run.flow.name}
      colors={colors}
      testID="run-screen"
      actions={
        !quick && (
          <IconAction
            icon="format-list-bulleted"
            label={t("timer.run.steps")}
            color={ink}
            onPress={() => setListOpen(true)}
            testID="run-steps"
          />
        )
      }
    >
      {focused && (
        <StatusBar barStyle={isPale(ink) ? "light-content" : "dark-content"} />
      )}
      <View style={[styles.body, wide && styles.wide]}>
        {wide && <View style={styles.side}>{ring}</View>}
        <View style={styles.main}>
          <ScrollView contentContainerStyle={styles.stage}>
            <StepHeading run={run} ink={ink} />
            <StepNote run={run} ink={ink} />
            {!wide && ring}
            {!quick && <FlowProgress run={run} />}
            <LockedAlertsNote />
          </ScrollView>
          <RunControls run={run} colors={colors} />
        </View>
      </View>
      {listOpen && <StepsDialog run={run} onClose={() => setListOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  wide: { flexDirection: "row", gap: space.xl, paddingBottom: space.sm },
  side: { flex: 0.85 },
  main: { flex: 1, gap: space.sm },
  stage: { flexGrow: 1, justifyContent: "center", gap: space.md },
});
