import { defineStyles } from "../defineStyles";
import { RADIUS, SPACE, TOUCH } from "../theme";

const FLOATING_BUTTON_CLEARANCE = 90;

/** Pages, cards and lists: the pieces that every screen is built from. */
const useLayoutStyles = defineStyles(
  ({ palette, text, card, column, gutter }) => ({
    fill: { flex: 1 },
    page: { flex: 1, backgroundColor: palette.page },
    content: { ...column, paddingVertical: gutter, gap: SPACE.md },
    toolbar: {
      ...column,
      paddingTop: SPACE.sm,
      paddingBottom: SPACE.xs,
      gap: SPACE.sm,
    },
    footer: {
      ...column,
      paddingVertical: SPACE.sm,
      gap: SPACE.sm,
      backgroundColor: palette.page,
    },
    list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
    column,
    row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
    wrap: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      gap: SPACE.sm,
    },
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
    grow: { flexGrow: 1 },
    stack: { gap: SPACE.xs },
    card: { ...card, padding: SPACE.md, gap: SPACE.sm },
    groupTitle: {
      ...text.heading,
      paddingTop: SPACE.md,
      paddingBottom: SPACE.sm,
      paddingHorizontal: SPACE.xs,
    },
    listRow: {
      minHeight: TOUCH + SPACE.sm,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.sm,
      paddingVertical: SPACE.sm,
      paddingHorizontal: SPACE.md,
      backgroundColor: palette.card,
      borderBottomWidth: 1,
      borderColor: palette.line,
    },
    firstRow: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      borderBottomWidth: 0,
      boxShadow: card.boxShadow,
    },
    fact: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      alignItems: "baseline",
      columnGap: SPACE.md,
    },
    factName: { ...text.body, color: palette.muted },
    factValue: {
      ...text.strong,
      flexShrink: 1,
      marginLeft: "auto",
      textAlign: "right",
    },
    status: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: SPACE.md,
      padding: SPACE.lg,
    },
    statusTitle: { ...text.title, textAlign: "center" },
    statusDetail: {
      ...text.body,
      color: palette.muted,
      textAlign: "center",
      maxWidth: 420,
    },
  }),
);

export { useLayoutStyles };
