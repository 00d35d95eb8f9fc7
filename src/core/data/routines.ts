import type { Preset, Routine, RoutineDraft, Step } from "../../models/flow";

export interface Library {
  presets: Preset[];
  steps: Step[];
}

export function routinesOf({ presets, steps }: Library): Routine[] {
  const routines = new Map<string, Routine>(
    presets.map((preset) => [preset.id, { ...preset, steps: [] }]),
  );
  for (const step of steps) {
    routines.get(step.presetId)?.steps.push(step);
  }
  for (const routine of routines.values()) {
    routine.steps.sort((a, b) => a.order - b.order);
  }
  return [...routines.values()];
}

export function withoutRoutine(library: Library, id: string): Library {
  return {
    presets: library.presets.filter((preset) => preset.id !== id),
    steps: library.steps.filter((step) => step.presetId !== id),
  };
}

/** Puts a routine at a place in the list, replacing the one with its id. */
export function withRoutine(
  library: Library,
  { steps, ...preset }: Routine,
  place: number,
): Library {
  const others = withoutRoutine(library, preset.id);
  others.presets.splice(place, 0, preset);
  return { presets: others.presets, steps: [...others.steps, ...steps] };
}

export function routineFrom(
  draft: RoutineDraft,
  times: Pick<Preset, "createdAt" | "updatedAt">,
  newId: () => string,
): Routine {
  const { id, name, icon, color, repeatCount } = draft;
  const steps = draft.steps.map((step, order) => ({
    ...step,
    id: newId(),
    presetId: id,
    order,
  }));
  return { id, name, icon, color, repeatCount, ...times, steps };
}
