module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: ["react-native-worklets/plugin"],
  env: {
    production: {
      // Leaves Paper's unused components out of a release bundle.
      plugins: [
        [
          "react-native-paper/babel",
          { mappings: require.resolve("./scripts/paper-mappings") },
        ],
      ],
    },
  },
};
