import type { ReactElement, ReactNode } from "react";
import { Text, View, type ViewProps } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";

interface NoticeProps extends Pick<ViewProps, "style"> {
  text: string;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

/** An amber banner for something that needs attention but blocks nothing. */
const Notice = ({ text, style, children }: NoticeProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <View style={[styles.notice, style]}>
      <Text role="alert" style={styles.noticeText}>
        {text}
      </Text>
      {children}
    </View>
  );
};

export default Notice;
