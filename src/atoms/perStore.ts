import { atom } from "jotai/vanilla";

/** Working memory that nothing renders from: made once for each store. */
export function perStore<T>(make: () => T) {
  return atom(() => make());
}
