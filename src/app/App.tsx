import { Provider, useAtomValue, useSetAtom } from "jotai";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { loadedAtom } from "../atoms/loading";
import { hushAtom } from "../atoms/senses";
import { AppStack } from "../navigation/AppStack";
import { i18n } from "../ui/i18n";
import { CrashGuard } from "./CrashGuard";
import { QuestionDialog } from "./QuestionDialog";
import type { Runtime } from "./runtime";
import { Themed } from "./Themed";
import { ToastBar } from "./ToastBar";

interface Props {
  runtime: Runtime;
}

function Loaded() {
  const loaded = useAtomValue(loadedAtom);
  const hush = useSetAtom(hushAtom);
  // Until then the window's own background shows, as on the launch screen.
  return !loaded ? null : (
    <View
      style={styles.fill}
      testID="app"
      onStartShouldSetResponderCapture={() => {
        hush();
        return false;
      }}
    >
      <Themed>
        <CrashGuard>
          <AppStack />
        </CrashGuard>
        <ToastBar />
        <QuestionDialog />
      </Themed>
    </View>
  );
}

export function App({ runtime }: Props) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <Provider store={runtime.store}>
            <Loaded />
          </Provider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
