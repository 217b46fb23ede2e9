import type { PropsWithChildren, ReactElement } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import CrashBoundary from "../components/common/CrashBoundary";
import { useLayoutStyles } from "../styles/common/layoutStyles";

/** Around every screen: a crash stays inside it, and a phone on its side keeps content clear of the notch. */
const ScreenFrame = ({ children }: PropsWithChildren): ReactElement => {
  const layout = useLayoutStyles();
  return (
    <SafeAreaView edges={["left", "right"]} style={layout.page}>
      <CrashBoundary>{children}</CrashBoundary>
    </SafeAreaView>
  );
};

export default ScreenFrame;
