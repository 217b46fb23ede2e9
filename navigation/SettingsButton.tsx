import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import IconAction from "../components/common/IconAction";

const SettingsButton = (): ReactElement => {
  const navigation = useNavigation();
  return (
    <IconAction
      icon="cog-outline"
      label="Settings"
      onPress={() => navigation.navigate("Settings")}
    />
  );
};

export default SettingsButton;
