import { AppRegistry } from "react-native";

import { name } from "../../app.json";
import { devices } from "../platform";
import { App } from "./App";
import { startRuntime } from "./runtime";

/** Starts the runtime on the real devices, and offers the screens to the host. */
export function register(): string {
  const runtime = startRuntime(devices);
  function Root() {
    return <App runtime={runtime} />;
  }
  return AppRegistry.registerComponent(name, () => Root);
}
