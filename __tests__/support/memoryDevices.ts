/** The spec's stand-in: an in-memory list that a fake clock fires. */
function memoryScheduler(phone, { platform, permission }) {
  let listener;
  let timer;
  const android = platform === "android";
  const scheduler = {
    wakesOnDelivery: android,
    /** By id. */
    pending: new Map(),
    /** Each with the time at which it really fired. */
    delivered: [],
    card: null,
    permission,
    /** What the user answers when asked. */
    answer: "granted",
    exactAlarms: android ? true : undefined,
    batteryRestricted: android ? false : undefined,
    timesAsked: 0,
    openedPages: [],
    launchTap: undefined,
    /** Decides, from a call's name and argument, whether the system refuses it. */
    refuses: () => false,
    /** How long after its time a notice is delivered. */
    lateMs: () => 0,

    list: () =>
      [...scheduler.pending.values()].sort((a, b) => a.fireAt - b.fireAt),
    emit: (event) => listener?.(event),
    forget() {
      listener = undefined;
    },

    async schedule(notice) {
      guard("schedule", notice);
      scheduler.pending.set(notice.id, { ...notice, osId: notice.id });
      arm();
      return notice.id;
    },
    async cancel(osId) {
      guard("cancel", osId);
      scheduler.pending.delete(osId);
      arm();
    },
    async cancelAll() {
      guard("cancelAll");
      scheduler.pending.clear();
      arm();
    },
    async pendingIds() {
      guard("pendingIds");
      return [...scheduler.pending.keys()];
    },
    async permissionStatus() {
      guard("permissionStatus");
      const { exactAlarms, batteryRestricted } = scheduler;
      const unasked = scheduler.permission === "unasked";
      const notices = android && unasked ? "denied" : scheduler.permission;
      return { notices, exactAlarms, batteryRestricted };
    },
    async requestPermission() {
      scheduler.timesAsked += 1;
      const answer = await scheduler.answer;
      if (scheduler.permission === "unasked") {
        scheduler.permission = answer;
      }
    },
    async showLockScreenCard(card) {
      guard("showLockScreenCard", card);
      scheduler.card = android ? card : null;
    },
    async clearRunNotices() {},
    async openSystemSettings(page) {
      guard("openSystemSettings", page);
      scheduler.openedPages.push(page);
    },
    listen(next) {
      listener = next;
    },
    async reportLaunchTap() {
      const target = scheduler.launchTap;
      scheduler.launchTap = undefined;
      if (target) {
        await listener({ type: "opened", target });
      }
    },
    /** Call after moving the clock by hand, which fires no timer. */
    rearm: () => arm(),
  };

  function guard(call, argument) {
    if (scheduler.refuses(call, argument)) {
      throw new Error(`${call} refused`);
    }
  }

  const dueAt = (notice) => notice.fireAt + scheduler.lateMs(notice);

  function arm() {
    clearTimeout(timer);
    if (scheduler.pending.size > 0) {
      const wait = Math.min(...scheduler.list().map(dueAt)) - Date.now();
      timer = setTimeout(fire, Math.max(0, Math.min(wait, 2 ** 31 - 1)));
    }
  }

  function fire() {
    const due = scheduler.list().filter((n) => dueAt(n) <= Date.now());
    for (const notice of due) {
      scheduler.pending.delete(notice.id);
      if (scheduler.permission === "granted") {
        scheduler.delivered.push({ ...notice, at: Date.now() });
      }
    }
    arm();
    if (due.length > 0 && (android || phone.foreground)) {
      if (!listener) {
        phone.wake?.();
      }
      scheduler.emit({ type: "delivered" });
    }
  }

  return scheduler;
}

function memoryStorage(stored) {
  const storage = {
    values: new Map(Object.entries(stored)),
    writes: 0,
    refusesRead: () => false,
    refusesWrite: () => false,
    async keys() {
      return [...storage.values.keys()];
    },
    async read(key) {
      if (storage.refusesRead(key)) {
        throw new Error("read failed");
      }
      return storage.values.get(key) ?? null;
    },
    async write(entries) {
      if (storage.refusesWrite(entries)) {
        throw new Error("disk full");
      }
      storage.writes += 1;
      Object.entries(entries).forEach(([k, v]) => storage.values.set(k, v));
    },
    /** A record as it lies on the disk. */
    data: (key) => JSON.parse(storage.values.get(key) ?? "{}").data,
  };
  return storage;
}

/** Records as the app stores them, from their data. */
export function storedTexts(records) {
  return Object.fromEntries(
    Object.entries(records).map(([key, data]) => [
      key,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

/** A phone in memory. It is the app's `Devices`, and outlives the app. */
export function memoryPhone({
  platform = "ios",
  permission = "granted",
  language = "en",
  records = {},
  stored = storedTexts(records),
} = {}) {
  const watchers = new Set();
  const phone = {
    foreground: true,
    awake: false,
    /** `{ sound, at }`, in order. */
    played: [],
    stopped: [],
    vibrations: [],
    announced: [],
    saved: [],
    /** The text of the file that the user will pick; undefined cancels. */
    toPick: undefined,

    storage: memoryStorage(stored),
    speaker: {
      async load() {},
      async play(sound) {
        phone.played.push({ sound, at: Date.now() });
      },
      stop: (sound) => phone.stopped.push(sound),
    },
    files: {
      async save(name, text) {
        phone.saved.push({ name, text });
        return true;
      },
      async open(maxBytes) {
        if (phone.toPick === undefined) {
          return { status: "cancelled" };
        }
        return new TextEncoder().encode(phone.toPick).length > maxBytes
          ? { status: "tooLarge" }
          : { status: "read", text: phone.toPick };
      },
    },
    lifecycle: {
      isForeground: () => phone.foreground,
      onChange(watcher) {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
    vibrate: (kind) => phone.vibrations.push(kind),
    keepAwake(on) {
      phone.awake = on;
    },
    announce: (text) => phone.announced.push(text),
    languages: () => [language],

    setForeground(foreground) {
      phone.foreground = foreground;
      watchers.forEach((watcher) => watcher(foreground));
    },
  };
  phone.notices = memoryScheduler(phone, { platform, permission });
  return phone;
}
