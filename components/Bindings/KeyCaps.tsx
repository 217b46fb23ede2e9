import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { useBindingStyles } from "../../styles/bindings/bindingStyles";
import { signName } from "../../utils/bindings/keyNames";
import { keyCaps } from "../../utils/bindings/keys";

interface KeyCapsProps {
  keys: string;
  matched: boolean;
}

const KeyCaps = ({ keys, matched }: KeyCapsProps): ReactElement => {
  const styles = useBindingStyles();
  return (
    <View style={styles.caps}>
      {keyCaps(keys).map((cap, place) => (
        <Text key={place} style={[styles.cap, matched && styles.match]}>
          {cap}
          {signName(cap) && (
            <Text style={styles.signName}>{`  ${signName(cap)}`}</Text>
          )}
        </Text>
      ))}
    </View>
  );
};

export default memo(KeyCaps);
