import { StyleSheet } from "react-native";
import { defineStyles } from "../defineStyles";
import { RADIUS, SPACE, TOUCH } from "../theme";

/** The part of the Nearby sheet that always shows on a phone. */
const SHEET_HANDLE_HEIGHT = 60;
const PANEL_WIDTH = 340;

const useMapStyles = defineStyles(({ palette, text, card, wide, dark }) => ({
  screen: {
    flex: 1,
    flexDirection: wide ? "row" : "column",
    overflow: "hidden",
    backgroundColor: palette.sea,
  },
  map: { backgroundColor: palette.sea },
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: SPACE.sm,
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  topBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  buttons: {
    flex: 1,
    minHeight: TOUCH,
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
    alignContent: "flex-start",
    gap: SPACE.xs,
    pointerEvents: "box-none",
  },
  floating: {
    backgroundColor: palette.card,
    boxShadow: card.boxShadow,
    borderWidth: 1,
    borderColor: dark ? palette.border : palette.line,
  },
  banner: { maxWidth: 480 },
  strip: { borderRadius: 0, paddingVertical: SPACE.xs, paddingLeft: SPACE.md },
  crosshair: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  sheet: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: "0 -2px 6px rgba(0, 0, 0, 0.15)",
  },
  handle: {
    height: SHEET_HANDLE_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs + 1,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.border,
  },
  handleRow: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  summary: { ...text.caption, flex: 1, textAlign: "right" },
  panel: {
    width: PANEL_WIDTH,
    backgroundColor: palette.card,
    borderLeftWidth: 1,
    borderColor: palette.line,
  },
  panelTitle: { padding: SPACE.md },
  origins: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  listMessage: { ...text.body, padding: SPACE.md },
  diagram: { alignSelf: "center" },
  runway: {
    position: "absolute",
    width: 5,
    marginLeft: -2.5,
    borderRadius: 1,
    backgroundColor: palette.text,
  },
  runwayLabel: {
    ...text.label,
    position: "absolute",
    width: 44,
    marginLeft: -22,
    marginTop: -7,
    fontSize: 12,
    lineHeight: 14,
    textAlign: "center",
    color: palette.blue,
  },
  north: {
    position: "absolute",
    top: SPACE.md,
    right: SPACE.md,
    alignItems: "center",
  },
}));

export { PANEL_WIDTH, SHEET_HANDLE_HEIGHT, useMapStyles };
