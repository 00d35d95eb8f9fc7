import { bootPhone } from "./phone";

function start() {
  const rows = new Map();
  const native = {
    getKeys: async () => [...rows.keys()],
    getValues: async (_name, keys) =>
      keys.map((key) => ({ key, value: rows.get(key) ?? null })),
    setValues: jest.fn(async (_name, entries) =>
      entries.forEach(({ key, value }) => rows.set(key, value)),
    ),
  };
  bootPhone("android", { RNAsyncStorage: native });
  return { ...require("../../src/platform/storage"), native };
}

test("a write is one native call to the app's named store", async () => {
  const { storage, native } = start();
  await storage.write({ presets: "[1]", steps: "[2]" });

  expect(native.setValues).toHaveBeenCalledTimes(1);
  expect(native.setValues.mock.calls[0][0]).toBe("timer-lunar-calendar");
  expect(await storage.keys()).toEqual(["presets", "steps"]);
  expect(await storage.read("steps")).toBe("[2]");
  expect(await storage.read("events")).toBeNull();
});

test("a failed write rejects", async () => {
  const { storage, native } = start();
  native.setValues.mockRejectedValueOnce(new Error("disk full"));
  await expect(storage.write({ presets: "[]" })).rejects.toThrow("disk full");
});
