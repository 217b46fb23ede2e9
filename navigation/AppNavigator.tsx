import {
  createStaticNavigation,
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { navigationTheme } from "../styles/navigationTheme";
import { useAppTheme } from "../styles/theme";
import { RootStack } from "./routes";
import { useOutsideEvents } from "./useOutsideEvents";

const Navigation = createStaticNavigation(RootStack);
const DOCUMENT_TITLE = { formatter: () => "Sim Copilot" };

const AppNavigator = (): ReactElement => {
  const { dark, palette } = useAppTheme();
  const theme = useMemo(() => navigationTheme(dark, palette), [dark, palette]);
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  useOutsideEvents(navigation, ready);
  return (
    <Navigation
      ref={navigation}
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    />
  );
};

export default AppNavigator;
