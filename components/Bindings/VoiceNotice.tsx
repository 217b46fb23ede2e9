import type { ReactElement } from "react";
import { Linking } from "react-native";
import { VOICE_MESSAGES, type VoiceProblem } from "../../utils/bindings/voice";
import ActionButton from "../common/ActionButton";
import IconAction from "../common/IconAction";
import Notice from "../common/Notice";

interface VoiceNoticeProps {
  problem: VoiceProblem;
  onDownload: () => void;
  onDismiss: () => void;
}

const VoiceNotice = ({
  problem,
  onDownload,
  onDismiss,
}: VoiceNoticeProps): ReactElement => (
  <Notice text={VOICE_MESSAGES[problem]}>
    {problem === "denied" && (
      <ActionButton
        label="Open settings"
        onPress={() => Linking.openSettings()}
      />
    )}
    {problem === "needsModel" && (
      <ActionButton label="Download" onPress={onDownload} />
    )}
    <IconAction icon="close" label="Dismiss" onPress={onDismiss} />
  </Notice>
);

export default VoiceNotice;
