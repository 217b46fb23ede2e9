import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";
import { useBindingStyles } from "../../styles/bindings/bindingStyles";
import {
  FUNCTION_KEYS,
  MODIFIERS,
  NUMBER_PAD_KEYS,
  SPECIAL_KEYS,
} from "../../utils/bindings/keyNames";
import { keyCaps, tapKey } from "../../utils/bindings/keys";
import Chip from "../common/Chip";
import Segments from "../common/Segments";

interface KeyPadProps {
  keys: string;
  onChange: (keys: string) => void;
}

const PAGES = { function: "F-keys", number: "Number pad", special: "Other" };
const PAGE_KEYS = {
  function: FUNCTION_KEYS.slice(0, 20),
  number: NUMBER_PAD_KEYS,
  special: SPECIAL_KEYS,
};
// The Windows key can be typed; no simulator's defaults use it.
const MODIFIER_CHIPS = MODIFIERS.filter((modifier) => modifier !== "Win");

/** Modifiers, and the keys that a phone's keyboard lacks. */
const KeyPad = ({ keys, onChange }: KeyPadProps): ReactElement => {
  const styles = useBindingStyles();
  const [page, setPage] = useState<keyof typeof PAGES>("function");
  const held = keyCaps(keys);

  const chips = (names: readonly string[]): ReactElement => (
    <View style={styles.pad}>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          chosen={held.includes(name)}
          style={styles.padKey}
          onPress={() => onChange(tapKey(keys, name))}
        />
      ))}
    </View>
  );

  return (
    <>
      {chips(MODIFIER_CHIPS)}
      <Segments
        label="Key pad"
        options={PAGES}
        value={page}
        onChange={(next) => {
          Keyboard.dismiss();
          setPage(next);
        }}
      />
      {chips(PAGE_KEYS[page])}
    </>
  );
};

export default KeyPad;
