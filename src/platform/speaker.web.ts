import type { Speaker } from "../models/devices";
import { type SoundName, SOUNDS } from "../models/notice";
import { soundBytes } from "./soundData";

/** A cue that cannot start within this time is dropped, not played late. */
const START_WITHIN_MS = 1000;

const buffers = new Map<SoundName, Promise<AudioBuffer>>();
const stoppers = new Map<SoundName, () => void>();
let context: AudioContext | undefined;

/** Web Audio, because an audio element may take the focus from other music. */
function output(): AudioContext {
  context ??= new AudioContext();
  return context;
}

// Safari lets a context start only from inside a gesture.
document.addEventListener("pointerup", () => output().resume(), true);

function decoded(sound: SoundName): Promise<AudioBuffer> {
  let buffer = buffers.get(sound);
  if (!buffer) {
    // Unlike the output, an offline context needs no gesture.
    const decoder = new OfflineAudioContext(1, 1, 44100);
    buffer = decoder.decodeAudioData(soundBytes(sound));
    buffers.set(sound, buffer);
    buffer.catch(() => buffers.delete(sound));
  }
  return buffer;
}

/** Until the page has been touched, resume() neither succeeds nor fails. */
function wakeOutput(): Promise<void> {
  return new Promise((resolve, reject) => {
    if (output().state === "running") {
      resolve();
      return;
    }
    const timer = setTimeout(
      () => reject(new Error("The browser does not allow sound yet")),
      START_WITHIN_MS,
    );
    void output()
      .resume()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function load(): Promise<void> {
  await Promise.all(SOUNDS.map(decoded));
}

async function play(sound: SoundName): Promise<void> {
  stop(sound);
  let stopped = false;
  stoppers.set(sound, () => {
    stopped = true;
  });
  const [buffer] = await Promise.all([decoded(sound), wakeOutput()]);
  if (stopped) {
    return;
  }
  const source = output().createBufferSource();
  source.buffer = buffer;
  source.connect(output().destination);
  stoppers.set(sound, () => source.stop());
  await new Promise((resolve) => {
    source.onended = resolve;
    source.start();
  });
}

function stop(sound: SoundName): void {
  stoppers.get(sound)?.();
  stoppers.delete(sound);
}

export const speaker: Speaker = { load, play, stop };
