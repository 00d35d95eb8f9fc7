import type { TFunction } from "i18next";

import type { Flow, FlowStep } from "../../models/flow";
import type { Run } from "../../models/run";
import { clockText } from "../duration";
import { nextStepOf, stepOf, stepSeconds } from "./view";

export function stepName(step: Pick<FlowStep, "name" | "type">, t: TFunction) {
  return step.name.trim() || t(`timer.type.${step.type}`);
}

/** A quick timer is a flow with no name. */
export function isQuick(flow: Flow): boolean {
  return flow.name === "";
}

export function flowName(flow: Flow, t: TFunction): string {
  return isQuick(flow) ? t("timer.quick.name") : flow.name;
}

export function currentName(run: Run, t: TFunction): string {
  return isQuick(run.flow) ? flowName(run.flow, t) : stepName(stepOf(run), t);
}

export function roundText(run: Run, t: TFunction): string {
  return t("timer.run.round", { round: run.round, of: run.flow.repeatCount });
}

/** The round, for the places that leave it out of a flow with only one. */
export function roundIfAny(run: Run, t: TFunction): string | undefined {
  return run.flow.repeatCount > 1 ? roundText(run, t) : undefined;
}

export function stepTitle(run: Run, t: TFunction): string {
  return joinFacts(currentName(run, t), clockText(stepSeconds(run)));
}

export function nextText(run: Run, t: TFunction): string {
  const next = nextStepOf(run);
  return next
    ? t("timer.run.next", {
        step: joinFacts(stepName(next, t), clockText(next.durationSec)),
      })
    : t("timer.run.lastStep");
}

/** What has just happened, in one line: for a notice or a screen reader. */
export function headline(run: Run, t: TFunction): string {
  switch (run.status) {
    case "finished":
      return t("timer.run.finished", { name: flowName(run.flow, t) });
    case "waiting":
      return t("timer.run.stepOver", { name: currentName(run, t) });
    default:
      return stepTitle(run, t);
  }
}

export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
