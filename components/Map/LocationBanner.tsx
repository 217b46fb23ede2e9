import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { useMapStyles } from "../../styles/map/mapStyles";
import type { LocationProblem } from "../../utils/device/location";
import ActionButton from "../common/ActionButton";
import Notice from "../common/Notice";
import { useFeedback } from "../context/FeedbackProvider";

interface LocationBannerProps {
  problem: LocationProblem;
  onRetry: () => void;
}

const BANNERS: Record<LocationProblem, { text: string; action: string }> = {
  denied: { text: "Nearby needs location", action: "Allow" },
  blocked: { text: "Nearby needs location", action: "Open settings" },
  off: { text: "Location is switched off on this device", action: "Try again" },
  noFix: { text: "Your position can't be found yet", action: "Try again" },
};

const LocationBanner = ({
  problem,
  onRetry,
}: LocationBannerProps): ReactElement => {
  const styles = useMapStyles();
  const { tell } = useFeedback();
  const { text, action } = BANNERS[problem];

  const act = (): void => {
    if (problem === "blocked") return void Linking.openSettings();
    // A page cannot bring back a prompt that was refused.
    if (problem === "denied" && Platform.OS === "web")
      tell(
        "If the browser doesn't ask, allow location in its settings for this site.",
      );
    onRetry();
  };

  return (
    <Notice text={text} style={styles.strip}>
      <ActionButton label={action} onPress={act} />
    </Notice>
  );
};

export default LocationBanner;
