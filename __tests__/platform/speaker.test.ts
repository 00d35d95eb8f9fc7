import { bootPhone, EMITS_EVENTS, settle } from "./phone";

/** The real adapter and react-native-sound's JavaScript, over a fake module. */
function start(os) {
  const players = new Map();
  const missing = new Set();
  const started = [];
  const native = {
    ...EMITS_EVENTS,
    getDirectories: () => ({ MainBundlePath: "/App.app" }),
    setCategory: jest.fn(),
    prepare: jest.fn((file, key, _options, done) => {
      Promise.resolve().then(() => {
        if ([...missing].some((name) => file.includes(name))) {
          done({ code: -1, message: "resource not found" }, null);
        } else {
          players.set(key, file);
          done(null, { duration: 1 });
        }
      });
    }),
    play: (key, end) => started.push({ key, file: players.get(key), end }),
    release: (key) => players.delete(key),
  };
  bootPhone(os, { RNSound: native });
  const { speaker } = require("../../src/platform/speaker");
  return { speaker, native, players, missing, started };
}

test("Android loads res/raw by name, and asks for no audio focus", async () => {
  const { speaker, native, players } = start("android");
  await speaker.load();
  expect([...players.values()]).toEqual([
    "cue_work",
    "cue_rest",
    "cue_prep",
    "cue_reminder",
    "cue_tick",
    "cue_end",
  ]);
  expect(native.setCategory).toHaveBeenCalledWith("Playback", true);
});

test("iOS loads from the bundle, and keeps AppDelegate's category", async () => {
  const { speaker, native, players } = start("ios");
  await speaker.load();
  expect([...players.values()]).toContain("/App.app/cue_work.wav");
  expect(native.setCategory).not.toHaveBeenCalled();
});

describe.each(["android", "ios"])("on %s", (os) => {
  test("loading again retries only what failed", async () => {
    const { speaker, native, missing } = start(os);
    missing.add("tick");
    await expect(speaker.load()).rejects.toThrow("cue_tick.wav");
    missing.clear();
    await speaker.load();
    await speaker.load();
    expect(native.prepare).toHaveBeenCalledTimes(7);
  });

  test("a finished player is released, and the next is made ready", async () => {
    const { speaker, players, started } = start(os);
    await speaker.load();
    for (let round = 0; round < 3; round++) {
      const playing = speaker.play("work");
      await settle();
      started[round].end(true);
      await playing;
      await settle();
      expect(players.has(started[round].key)).toBe(false);
      expect(players.size).toBe(6);
    }
  });

  test("a sound plays without load, and rejects if it cannot", async () => {
    const { speaker, missing, started } = start(os);
    const playing = speaker.play("rest");
    await settle();
    expect(started[0].file).toContain("cue_rest");
    started[0].end(false);
    await expect(playing).rejects.toThrow("Cannot play cue_rest.wav");

    missing.add("end");
    await expect(speaker.play("end")).rejects.toThrow("Cannot load");
  });

  test("playing again restarts, and other sounds play on", async () => {
    const { speaker, players, started } = start(os);
    await speaker.load();
    speaker.play("tick");
    const first = speaker.play("end");
    await settle();
    speaker.play("end");
    await first;
    await settle();
    expect(started.map(({ key }) => players.has(key))).toEqual([
      true,
      false,
      true,
    ]);
  });

  test("stop silences a sound, even one that is still loading", async () => {
    const { speaker, players, started } = start(os);
    const early = speaker.play("end");
    speaker.stop("end");
    await early;
    await settle();
    expect(started).toEqual([]);
    expect(players.size).toBe(1);

    const playing = speaker.play("end");
    await settle();
    speaker.stop("end");
    await playing;
    expect(players.has(started[0].key)).toBe(false);
  });
});
