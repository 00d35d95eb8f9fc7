import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { Speaker } from "../models/devices";
import { type SoundName, SOUNDS } from "../models/notice";
import { soundFile } from "./soundFiles";

const spares = new Map<SoundName, Promise<Sound>>();
const stoppers = new Map<SoundName, () => void>();

function createPlayer(sound: SoundName): Promise<Sound> {
  return new Promise((resolve, reject) => {
    // Mixing asks for no audio focus, so music plays on. On iOS this call adds
    // a Bluetooth option that is not valid for playback, and hides the failure:
    // AppDelegate.swift sets the category there.
    if (Platform.OS === "android") {
      Sound.setCategory("Playback", true);
    }
    const player = new Sound(soundFile(sound), Sound.MAIN_BUNDLE, (cause) => {
      if (cause) {
        reject(new Error(`Cannot load ${soundFile(sound)}`, { cause }));
      } else {
        resolve(player);
      }
    });
  });
}

function spare(sound: SoundName): Promise<Sound> {
  const known = spares.get(sound);
  if (known) {
    return known;
  }
  const loading = createPlayer(sound);
  spares.set(sound, loading);
  loading.catch(() => {
    if (spares.get(sound) === loading) {
      spares.delete(sound);
    }
  });
  return loading;
}

async function load(): Promise<void> {
  await Promise.all(SOUNDS.map(spare));
}

/**
 * Settles when the sound ends or is stopped.
 *
 * Each player is used once. On iOS the library restarts its last player when a
 * phone call ends, even one that had finished, unless it has been released.
 */
function play(sound: SoundName): Promise<void> {
  stop(sound);
  const loading = spare(sound);
  spares.delete(sound);

  return new Promise((resolve, reject) => {
    let player: Sound | undefined;

    function isCurrent(): boolean {
      return stoppers.get(sound) === finish;
    }

    function finish(error?: Error): void {
      if (!isCurrent()) {
        return;
      }
      stoppers.delete(sound);
      player?.release();
      void spare(sound);
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    }

    function start(loaded: Sound): void {
      if (!isCurrent()) {
        loaded.release();
        return;
      }
      player = loaded;
      player.play((played) =>
        finish(
          played ? undefined : new Error(`Cannot play ${soundFile(sound)}`),
        ),
      );
    }

    stoppers.set(sound, finish);
    loading.then(start).catch(finish);
  });
}

function stop(sound: SoundName): void {
  stoppers.get(sound)?.();
}

export const speaker: Speaker = { load, play, stop };
