import { defineStyles } from "../defineStyles";
import palettes from "../palette.json";
import { FONT, RADIUS, SPACE } from "../theme";

const useWeatherStyles = defineStyles(({ palette, text }) => ({
  entry: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
  // Level with the field's box, which Paper draws under its floating label.
  submit: { marginTop: 6, minHeight: 56 },
  category: {
    ...text.strong,
    overflow: "hidden",
    flexShrink: 1,
    color: palettes.light.onBlue,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  VFR: { backgroundColor: palettes.flightCategory.VFR },
  MVFR: { backgroundColor: palettes.flightCategory.MVFR },
  IFR: { backgroundColor: palettes.flightCategory.IFR },
  LIFR: { backgroundColor: palettes.flightCategory.LIFR },
  unknown: { backgroundColor: palette.raised, color: palette.text },
  raw: {
    ...text.body,
    fontFamily: FONT.medium,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: palette.page,
    overflow: "hidden",
  },
}));

export { useWeatherStyles };
