module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: ["react-native-worklets/plugin"],
  // Paper's plugin leaves its unused components out of a release bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
