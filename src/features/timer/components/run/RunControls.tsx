import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { askAtom } from "../../../../atoms/feedback";
import { clearRunAtom, controlRunAtom } from "../../../../atoms/run";
import { slotBefore } from "../../../../core/run";
import type { Run, RunControl } from "../../../../models/run";
import { space } from "../../../../ui/theme";
import { RunButton } from "./RunButton";

interface Props {
  run: Run;
  colors: { fill: string; onFill: string };
}

export function RunControls({ run, colors }: Props) {
  const { t } = useTranslation();
  const control = useSetAtom(controlRunAtom);
  const clear = useSetAtom(clearRunAtom);
  const ask = useSetAtom(askAtom);
  const waiting = run.status === "waiting";
  const toggle = run.status === "paused" ? "resume" : "pause";

  function propsFor(name: RunControl) {
    const label = t(`timer.control.${name}`);
    return { label, colors, onPress: () => control(name) };
  }

  async function confirm(question: "stop" | "restart", then: () => void) {
    const agreed = await ask({
      title: t(`timer.ask.${question}.title`),
      body: t(`timer.ask.${question}.body`),
      yes: t(`timer.ask.${question}.yes`),
      destructive: true,
    });
    if (agreed) {
      then();
    }
  }

  return (
    <View style={styles.controls}>
      <View style={styles.minor}>
        <RunButton
          {...propsFor("extend")}
          rank="minor"
          icon="timer-plus-outline"
          testID="run-extend"
        />
        <RunButton
          {...propsFor("restartStep")}
          rank="minor"
          icon="restore"
          testID="run-restart-step"
        />
        <RunButton
          {...propsFor("restartFlow")}
          rank="minor"
          icon="skip-backward-outline"
          onPress={() => void confirm("restart", () => control("restartFlow"))}
          testID="run-restart-flow"
        />
        <RunButton
          rank="minor"
          icon="stop"
          label={t("timer.control.stop")}
          colors={colors}
          onPress={() => void confirm("stop", clear)}
          testID="run-stop"
        />
      </View>
      <View style={styles.major}>
        <RunButton
          {...propsFor("previous")}
          rank="major"
          icon="skip-previous"
          disabled={!slotBefore(run.flow, run)}
          testID="run-previous"
        />
        <RunButton
          {...propsFor(toggle)}
          rank={waiting ? "major" : "main"}
          icon={toggle === "pause" ? "pause" : "play"}
          disabled={waiting}
          testID="run-toggle"
        />
        <RunButton
          {...propsFor("skip")}
          rank="major"
          icon="skip-next"
          testID="run-skip"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  minor: { flexDirection: "row" },
  major: { flexDirection: "row", alignItems: "center", gap: space.md },
});
