import { defineStyles } from "../defineStyles";
import { FONT, RADIUS, SPACE } from "../theme";

const useBindingStyles = defineStyles(({ palette, text }) => ({
  selectors: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  simulators: { flexGrow: 4 },
  row: {
    flexDirection: "column",
    alignItems: "stretch",
    justifyContent: "center",
    gap: 0,
    paddingVertical: SPACE.xs + 1,
  },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  action: { ...text.body, flex: 1 },
  notes: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  note: text.caption,
  match: { backgroundColor: palette.highlight },
  caps: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 3,
    maxWidth: "52%",
  },
  cap: {
    ...text.strong,
    minWidth: 32,
    flexShrink: 1,
    overflow: "hidden",
    textAlign: "center",
    paddingHorizontal: SPACE.xs + 1,
    paddingVertical: 4,
    backgroundColor: palette.raised,
    borderColor: palette.border,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: RADIUS.small,
  },
  signName: { fontFamily: FONT.regular, fontSize: text.caption.fontSize },
  pad: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  padKey: { flexGrow: 1, minWidth: 58 },
}));

export { useBindingStyles };
