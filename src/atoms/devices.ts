import { atom } from "jotai/vanilla";

import type { Devices } from "../models/devices";

const connectedAtom = atom<Devices | null>(null);

export const devicesAtom = atom(
  (get) => {
    const devices = get(connectedAtom);
    if (!devices) {
      throw new Error("The devices are used before start-up has set them.");
    }
    return devices;
  },
  (_get, set, devices: Devices) => set(connectedAtom, devices),
);

export const foregroundAtom = atom(true);
