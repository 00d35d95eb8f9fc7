// Paper's Babel plugin takes the whole library for any name that it has no path
// for, and its own list lacks the two themes.
const paper = require("react-native-paper/lib/mappings.json");

const themes = ["MD3LightTheme", "MD3DarkTheme"].map((name) => [
  name,
  { path: "lib/module/styles/themes", name },
]);

module.exports = {
  ...paper,
  mappings: { ...paper.mappings, ...Object.fromEntries(themes) },
};
