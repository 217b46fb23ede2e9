import type { ComponentRef, ReactElement, ReactNode, Ref } from "react";
import { Platform, TextInput, View } from "react-native";
import { useControlStyles } from "../../styles/common/controlStyles";
import { useAppTheme } from "../../styles/theme";
import Glyph from "./Glyph";
import IconAction from "./IconAction";

type SearchInput = ComponentRef<typeof TextInput>;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  inputRef?: Ref<SearchInput>;
  /** Buttons at the end of the field. */
  children?: ReactNode;
}

const SearchField = ({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus,
  inputRef,
  children,
}: SearchFieldProps): ReactElement => {
  const styles = useControlStyles();
  const { palette } = useAppTheme();
  return (
    <View style={styles.search}>
      <Glyph name="magnify" />
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        // A browser selects a moment late, which would swallow the first letter typed.
        selectTextOnFocus={Platform.OS !== "web"}
        returnKeyType="search"
        style={styles.searchInput}
      />
      {value !== "" && (
        <IconAction
          icon="close"
          label="Clear search"
          onPress={() => onChange("")}
        />
      )}
      {children}
    </View>
  );
};

export default SearchField;
export type { SearchInput };
