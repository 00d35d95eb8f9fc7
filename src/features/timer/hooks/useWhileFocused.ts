import { useIsFocused } from "@react-navigation/native";
import { type Atom, atom, useAtomValue, useStore } from "jotai";

const stillAtom = atom(null);

/** An atom's value. A screen that is out of sight does not re-render for it. */
export function useWhileFocused<T>(source: Atom<T>): T {
  const store = useStore();
  useAtomValue<Atom<unknown>>(useIsFocused() ? source : stillAtom);
  return store.get(source);
}
