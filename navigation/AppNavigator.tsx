import { createStaticNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { navigationTheme } from "../styles/navigationTheme";
import { useAppTheme } from "../styles/theme";
import { RootStack } from "./routes";

const Navigation = createStaticNavigation(RootStack);
const DOCUMENT_TITLE = { formatter: () => "Sim Copilot" };

const AppNavigator = (): ReactElement => {
  const { dark, palette } = useAppTheme();
  const theme = useMemo(() => navigationTheme(dark, palette), [dark, palette]);
  return <Navigation theme={theme} documentTitle={DOCUMENT_TITLE} />;
};

export default AppNavigator;
