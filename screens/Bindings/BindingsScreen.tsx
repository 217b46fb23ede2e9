import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, View } from "react-native";
import BindingResults from "../../components/Bindings/BindingResults";
import SimulatorPicker from "../../components/Bindings/SimulatorPicker";
import VoiceNotice from "../../components/Bindings/VoiceNotice";
import AddButton from "../../components/common/AddButton";
import IconAction from "../../components/common/IconAction";
import Loaded from "../../components/common/Loaded";
import SearchField, {
  type SearchInput,
} from "../../components/common/SearchField";
import { useBindings } from "../../components/hooks/useBindings";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import type { KeyBinding } from "../../utils/bindings/binding";
import { useShownSimulator } from "./useShownSimulator";
import { useVoiceSearch } from "./useVoiceSearch";

type BindingsScreenProps = StaticScreenProps<
  { focusSearch?: boolean } | undefined
>;

const BindingsScreen = ({
  route: { params },
}: BindingsScreenProps): ReactElement => {
  const layout = useLayoutStyles();
  const navigation = useNavigation();
  const bindings = useBindings();
  const [sim, pickSim] = useShownSimulator();
  const [text, setText] = useState("");
  const voice = useVoiceSearch(setText);
  const input = useRef<SearchInput>(null);

  useEffect(() => {
    if (params?.focusSearch) input.current?.focus();
  }, [params]);

  const open = useCallback(
    (binding: KeyBinding) => navigation.navigate("BindingEditor", { binding }),
    [navigation],
  );
  const addBlank = useCallback(
    () => navigation.navigate("BindingEditor", { sim }),
    [navigation, sim],
  );

  const type = (typed: string): void => {
    voice.stop();
    setText(typed);
  };

  const toggleVoice = (): void => {
    Keyboard.dismiss();
    if (voice.listening) voice.stop();
    else void voice.start();
  };

  return (
    <View style={layout.page}>
      <View style={layout.toolbar}>
        <SimulatorPicker sim={sim} onPick={pickSim} />
        <SearchField
          label="Search bindings"
          placeholder={voice.listening ? "Listening…" : "Action or key"}
          value={text}
          onChange={type}
          inputRef={input}
        >
          <IconAction
            icon={voice.disabled ? "microphone-off" : "microphone"}
            label={voice.listening ? "Stop listening" : "Search by voice"}
            filled={voice.listening}
            disabled={voice.disabled}
            onPress={toggleVoice}
          />
        </SearchField>
        {voice.problem && (
          <VoiceNotice
            problem={voice.problem}
            onDownload={voice.downloadModel}
            onDismiss={voice.stop}
          />
        )}
      </View>
      <Loaded query={bindings} subject="the bindings">
        {({ all }) => (
          <BindingResults
            bindings={all}
            sim={sim}
            text={text}
            onOpen={open}
            onAdd={() =>
              navigation.navigate("BindingEditor", { sim, search: text })
            }
          />
        )}
      </Loaded>
      <AddButton label="Add binding" onPress={addBlank} />
    </View>
  );
};

export default BindingsScreen;
