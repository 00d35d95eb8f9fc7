import type { SoundName } from "../models/notice";

/** The sound's name in Android's res/raw. */
export function soundResource(sound: SoundName): string {
  return `cue_${sound}`;
}

/** The sound's name in the iOS bundle. */
export function soundFile(sound: SoundName): string {
  return `${soundResource(sound)}.wav`;
}
