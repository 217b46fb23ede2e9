import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashBoundary from "./components/common/CrashBoundary";
import FeedbackProvider from "./components/context/FeedbackProvider";
import ImportProvider from "./components/context/ImportProvider";
import StorageProvider from "./components/context/StorageProvider";
import ThemeProvider from "./components/context/ThemeProvider";
import AppNavigator from "./navigation/AppNavigator";

const App = (): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider>
          <CrashBoundary>
            <FeedbackProvider>
              <StorageProvider>
                <ImportProvider>
                  <AppNavigator />
                </ImportProvider>
              </StorageProvider>
            </FeedbackProvider>
          </CrashBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
