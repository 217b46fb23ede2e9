import { defineStyles } from "../defineStyles";
import { SPACE, TOUCH } from "../theme";

const useDocumentStyles = defineStyles(({ palette, text }) => ({
  row: { paddingVertical: 0, paddingLeft: 0, paddingRight: SPACE.xs, gap: 0 },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  swipeActions: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  report: { maxHeight: 200, flex: 1 },
  result: { flexDirection: "row", gap: SPACE.sm },
  progress: { height: 4 },
  hovering: { backgroundColor: palette.blueTint },
  pages: { flex: 1, backgroundColor: palette.page },
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: TOUCH,
    backgroundColor: palette.card,
  },
  place: { flexShrink: 1, textAlign: "center" },
  order: { ...text.caption, minWidth: 22 },
  waypoint: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
}));

export { useDocumentStyles };
