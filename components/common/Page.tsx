import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutStyles } from "../../styles/common/layoutStyles";

/** A scrolling column of cards. */
const Page = (props: ScrollViewProps): ReactElement => {
  const layout = useLayoutStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.content,
        bottom > 0 && { paddingBottom: bottom },
      ]}
      {...props}
    />
  );
};

export default Page;
