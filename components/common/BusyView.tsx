import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { useAppTheme } from "../../styles/theme";

const BusyView = (): ReactElement => {
  const layout = useLayoutStyles();
  const { palette } = useAppTheme();
  return (
    <View style={layout.status}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={palette.blue}
      />
    </View>
  );
};

export default BusyView;
