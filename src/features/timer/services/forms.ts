import { splitSeconds } from "../../../core/duration";
import {
  type FlowStep,
  flowStepSchema,
  presetSchema,
  type RoutineDraft,
} from "../../../models/flow";
import { fieldErrors } from "../../../ui/problems";
import { typedNumber } from "../../../ui/typedNumber";
import { lengthError, secondsOf, type TypedLength } from "./typedLength";

/** The editor keeps numbers as typed, so that nothing typed is lost. */
export type StepForm = Required<Omit<FlowStep, "durationSec"> & TypedLength>;
export interface HeadForm extends Pick<
  RoutineDraft,
  "name" | "icon" | "color"
> {
  repeats: string;
}

export function stepFormOf(step: FlowStep): StepForm {
  const { type, name, note = "", rounds, waitForTap } = step;
  const { hours, minutes, seconds } = splitSeconds(step.durationSec);
  const length = {
    hours: String(hours),
    minutes: String(minutes),
    seconds: String(seconds),
  };
  return { type, name, note, rounds, waitForTap, ...length };
}

export function stepFrom(form: StepForm): FlowStep {
  const { type, rounds, waitForTap } = form;
  const note = form.note.trim();
  return {
    type,
    name: form.name.trim(),
    durationSec: secondsOf(form),
    ...(note !== "" && { note }),
    rounds,
    waitForTap,
  };
}

const wordsSchema = flowStepSchema.pick(["name", "note"]);

export function stepErrors(step: FlowStep) {
  const { name, note } = fieldErrors(wordsSchema, step);
  const length = lengthError(step.durationSec);
  return { name, note, length, first: name ?? length ?? note };
}

export function headFormOf(draft: Omit<RoutineDraft, "id">): HeadForm {
  const { name, icon, color, repeatCount } = draft;
  return { name, icon, color, repeats: String(repeatCount) };
}

export function headFrom({ name, icon, color, repeats }: HeadForm) {
  const repeatCount = typedNumber(repeats) ?? NaN;
  return { name: name.trim(), icon, color, repeatCount };
}

const headSchema = presetSchema.pick(["name", "repeatCount"]);

export function headErrors(form: HeadForm) {
  return fieldErrors(headSchema, headFrom(form));
}
