import { useIsFocused } from "@react-navigation/native";
import { atom, useAtomValue, useStore } from "jotai";

import { secondsLeftAtom } from "../../../atoms/run";

const stillAtom = atom(0);

/** The step's seconds left. A screen that is out of sight stops ticking. */
export function useSecondsLeft(): number {
  const store = useStore();
  useAtomValue(useIsFocused() ? secondsLeftAtom : stillAtom);
  return store.get(secondsLeftAtom);
}
