import { bootPhone } from "./phone";

test("languages come best first, each once", () => {
  const locales = ["vi-VN", "en-US", "en-GB"].map((languageTag) => ({
    languageTag,
    languageCode: languageTag.slice(0, 2),
  }));
  bootPhone("ios", { RNLocalize: { getLocales: () => locales } });
  const { languages } = require("../../src/platform/languages");
  expect(languages()).toEqual(["vi", "en"]);
});
