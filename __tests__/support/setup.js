require("react-native-gesture-handler/jest-setup");
require("@shopify/flash-list/jestSetup");
const reanimated = require("react-native-reanimated");
reanimated.setUpTests();
// The sortable list warns of the native views that Jest does not have.
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});
require("fast-check").configureGlobal({ seed: 20270106 });

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
