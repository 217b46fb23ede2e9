import type { ReactElement } from "react";
import { Text } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";

interface TagProps {
  children: string;
}

/** A small mark on a row, such as "Modified". */
const Tag = ({ children }: TagProps): ReactElement => {
  const styles = useControlStyles();
  return <Text style={styles.tag}>{children}</Text>;
};

export default Tag;
