export {
  activateKeepAwake as holdScreen,
  deactivateKeepAwake as releaseScreen,
} from "@sayem314/react-native-keep-awake";
