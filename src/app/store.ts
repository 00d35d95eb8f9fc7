import { atom, type createStore, type Getter } from "jotai/vanilla";

export type Store = ReturnType<typeof createStore>;

/** Calls `react` now, and whenever what `read` gives has changed. */
export function follow<T>(
  store: Store,
  read: (get: Getter) => T,
  react: (value: T) => void,
) {
  const watched = atom(read);
  const stop = store.sub(watched, () => react(store.get(watched)));
  react(store.get(watched));
  return stop;
}
