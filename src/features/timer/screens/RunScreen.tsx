import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { runAtom } from "../../../atoms/run";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { ActiveRun } from "../components/run/ActiveRun";
import { RunSummary } from "../components/run/RunSummary";

export function RunScreen() {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const run = useAtomValue(runAtom);
  const over = run === null;

  useEffect(() => {
    if (over && focused) {
      // A notice can open the run above a form, which must not be closed too.
      const [, second] = navigation.getState().routes;
      if (second?.name === "Run") {
        navigation.popTo("Shell", { screen: "timer" });
      } else {
        navigation.goBack();
      }
    }
  }, [over, focused, navigation]);

  if (!run) {
    return null;
  }
  return run.status === "finished" ? (
    <RunSummary run={run} />
  ) : (
    <ActiveRun run={run} />
  );
}
