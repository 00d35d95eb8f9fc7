import { lifecycle } from "./lifecycle";
import { holdScreen, releaseScreen } from "./screenLock";

let stopRenewing: (() => void) | undefined;

export function keepAwake(on: boolean): void {
  stopRenewing?.();
  stopRenewing = undefined;
  if (!on) {
    releaseScreen();
    return;
  }
  holdScreen();
  // The hold belongs to an Android activity or a visible page, and ends with it.
  stopRenewing = lifecycle.onChange((foreground) => {
    if (foreground) {
      holdScreen();
    }
  });
}
