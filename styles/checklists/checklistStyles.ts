import { defineStyles } from "../defineStyles";
import { RADIUS, SPACE, TOUCH } from "../theme";

const useChecklistStyles = defineStyles(({ palette, text }) => ({
  line: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.xs,
  },
  challenge: { ...text.body, flexShrink: 1 },
  leader: {
    flexGrow: 1,
    minWidth: SPACE.md,
    borderBottomWidth: 1,
    borderStyle: "dotted",
    borderColor: palette.border,
  },
  response: {
    ...text.strong,
    flexShrink: 1,
    marginLeft: "auto",
    textAlign: "right",
  },
  done: { color: palette.muted },
  box: {
    pointerEvents: "none",
    marginVertical: -SPACE.xs,
    marginLeft: -SPACE.xs,
  },
  draftItem: {
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  openItem: {
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: palette.page,
  },
  tools: { flexDirection: "row", justifyContent: "flex-end" },
}));

export { useChecklistStyles };
