import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";

interface NoticeProps {
  text: string;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

/** An amber banner for something that needs attention but blocks nothing. */
const Notice = ({ text, children }: NoticeProps): ReactElement => {
  const styles = useControlStyles();
  return (
    <View style={styles.notice}>
      <Text role="alert" style={styles.noticeText}>
        {text}
      </Text>
      {children}
    </View>
  );
};

export default Notice;
