import notifee, {
  type AndroidChannel,
  AndroidImportance,
} from "@notifee/react-native";

import type { Notice } from "../../models/notice";
import { soundResource } from "../soundFiles";

/** Android fixes a channel's sound and importance for good: raise to change. */
const VERSION = 1;

const createdNames = new Map<string, string>();

export function noticeChannel({ sound, channelName }: Notice): AndroidChannel {
  const channel = {
    id: `${sound}-v${VERSION}`,
    name: channelName,
    importance: AndroidImportance.HIGH,
  };
  switch (sound) {
    case "silent":
      return channel;
    case "system":
      return {
        ...channel,
        sound: "default",
        importance: AndroidImportance.DEFAULT,
      };
    default:
      return { ...channel, sound: soundResource(sound) };
  }
}

export function cardChannel(name: string): AndroidChannel {
  return {
    id: `card-v${VERSION}`,
    name,
    // Soundless, but not LOW: many lock screens leave those out.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    lights: false,
    badge: false,
  };
}

/** Creates the channel, or renames it after a change of language. */
export async function ensureChannel(channel: AndroidChannel): Promise<void> {
  if (createdNames.get(channel.id) !== channel.name) {
    await notifee.createChannel(channel);
    createdNames.set(channel.id, channel.name);
  }
}
