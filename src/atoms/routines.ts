import { atom, type Getter, type Setter } from "jotai/vanilla";

import {
  routineFrom,
  routinesOf,
  withoutRoutine,
  withRoutine,
} from "../core/data";
import type { Routine, RoutineDraft } from "../models/flow";
import { LIMITS } from "../models/limits";
import { i18n } from "../ui/i18n";
import { refuseAtom, toastAtom } from "./feedback";
import { newId } from "./newId";
import { records } from "./records";
import { vibrateAtom } from "./senses";
import { commitAtom } from "./writing";

const libraryAtom = atom((get) => ({
  presets: get(records.presets),
  steps: get(records.steps),
}));

export const routinesAtom = atom((get) => routinesOf(get(libraryAtom)));

/** Whether another preset fits. If not, it says so. */
export const roomForPresetAtom = atom(null, (get, set) => {
  const fits = get(records.presets).length < LIMITS.presets;
  if (!fits) {
    set(refuseAtom, "presets");
  }
  return fits;
});

function placeOf(get: Getter, id: string) {
  return get(records.presets).findIndex((preset) => preset.id === id);
}

/** Stores a routine where its id is, or else at `place`. */
function put(get: Getter, set: Setter, routine: Routine, place: number) {
  return set(commitAtom, () => {
    const at = placeOf(get, routine.id);
    return at >= 0 || set(roomForPresetAtom)
      ? withRoutine(get(libraryAtom), routine, at >= 0 ? at : place)
      : undefined;
  });
}

function stamped(get: Getter, draft: RoutineDraft) {
  const updatedAt = new Date().toISOString();
  const createdAt =
    get(records.presets)[placeOf(get, draft.id)]?.createdAt ?? updatedAt;
  return routineFrom(draft, { createdAt, updatedAt }, newId);
}

/** A new preset goes to the top of the list, where it is seen at once. */
export const saveRoutineAtom = atom(
  null,
  async (get, set, draft: RoutineDraft) => {
    const saved = await put(get, set, stamped(get, draft), 0);
    if (saved) {
      set(vibrateAtom, "tap");
    }
    return saved;
  },
);

export const duplicateRoutineAtom = atom(null, (get, set, routine: Routine) => {
  const suffix = ` ${i18n.t("timer.presets.copy")}`;
  const kept = [...routine.name].slice(0, LIMITS.nameLength - suffix.length);
  const copy = { ...routine, id: newId(), name: kept.join("") + suffix };
  return put(get, set, stamped(get, copy), placeOf(get, routine.id) + 1);
});

export const deleteRoutineAtom = atom(
  null,
  async (get, set, routine: Routine) => {
    const place = placeOf(get, routine.id);
    const deleted = await set(commitAtom, () =>
      placeOf(get, routine.id) >= 0
        ? withoutRoutine(get(libraryAtom), routine.id)
        : undefined,
    );
    if (deleted) {
      set(toastAtom, {
        text: i18n.t("timer.presets.deleted", { name: routine.name }),
        undo: () => void put(get, set, routine, place),
      });
    }
  },
);
