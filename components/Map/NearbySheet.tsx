import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Text, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { SHEET_HANDLE_HEIGHT, useMapStyles } from "../../styles/map/mapStyles";
import { useAppTheme } from "../../styles/theme";
import { clamp } from "../../utils/geo/mercator";
import Glyph from "../common/Glyph";
import Label from "../common/Label";
import Touchable from "../common/Touchable";

interface NearbySheetProps {
  open: boolean;
  onOpenChange: (open: boolean) => void;
  /** The sheet's height when open. */
  height: number;
  /** One line beside the title, for a glance while the sheet is closed. */
  summary: string;
  children: ReactNode;
}

const SLIDE = { duration: 180 };
// A flick counts for the distance that it would go on to cover in this time.
const FLICK_SECONDS = 0.2;

/** A sheet that drags open under the map, or a panel beside it on a tablet. */
const NearbySheet = ({
  open,
  onOpenChange,
  height,
  summary,
  children,
}: NearbySheetProps): ReactElement => {
  const styles = useMapStyles();
  const { wide } = useAppTheme();
  const [dragging, setDragging] = useState(false);
  const travel = height - SHEET_HANDLE_HEIGHT;
  const rest = open ? 0 : travel;
  const lowered = useSharedValue(rest);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: lowered.get() }],
  }));

  useEffect(() => {
    if (!dragging) lowered.set(withTiming(rest, SLIDE));
  }, [dragging, lowered, rest]);

  const drag = usePanGesture({
    runOnJS: true,
    onActivate: () => setDragging(true),
    onUpdate: ({ translationY }) =>
      lowered.set(clamp(rest + translationY, 0, travel)),
    onDeactivate: ({ translationY, velocityY }) => {
      onOpenChange(
        rest + translationY + velocityY * FLICK_SECONDS < travel / 2,
      );
      // A browser follows the drag with a click, which must not toggle the sheet back.
      setTimeout(() => setDragging(false));
    },
  });

  if (wide) {
    return (
      <View style={styles.panel}>
        <Label role="heading" kind="heading" style={styles.panelTitle}>
          Nearby
        </Label>
        {children}
      </View>
    );
  }

  return (
    <Animated.View style={[styles.sheet, { height }, sliding]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <Touchable
            aria-label={`Nearby ${summary}`.trim()}
            aria-expanded={open}
            style={styles.handle}
            onPress={() => dragging || onOpenChange(!open)}
          >
            <View style={styles.grip} />
            <View style={styles.handleRow}>
              <Label kind="heading" maxFontSizeMultiplier={1.6}>
                Nearby
              </Label>
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.6}
                style={styles.summary}
              >
                {summary}
              </Text>
              <Glyph name={open ? "chevron-down" : "chevron-up"} />
            </View>
          </Touchable>
        </View>
      </GestureDetector>
      {(open || dragging) && children}
    </Animated.View>
  );
};

export default NearbySheet;
