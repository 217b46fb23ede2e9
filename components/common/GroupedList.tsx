import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactElement, useLayoutEffect, useMemo, useRef } from "react";
import { Platform, Text, View } from "react-native";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import type { Group } from "../../utils/text/groups";
import type { RowEdges } from "./ListRow";

type Cell<Row> = { title: string } | (RowEdges & { row: Row });

interface GroupedListProps<Row> extends Pick<
  FlashListProps<unknown>,
  "ListHeaderComponent" | "ListEmptyComponent"
> {
  groups: readonly Group<Row>[];
  renderRow: (row: Row, edges: RowEdges) => ReactElement;
  renderTitle?: (title: string) => ReactElement;
  /** The list returns to its top when this changes. */
  resetOn?: string;
}

const toCells = <Row,>(groups: readonly Group<Row>[]): Cell<Row>[] =>
  groups.flatMap(({ title, rows }) => [
    { title },
    ...rows.map((row, index) => ({
      row,
      first: index === 0,
      last: index === rows.length - 1,
    })),
  ]);

const cellType = (cell: object): string => ("title" in cell ? "title" : "row");

// Each keystroke also redraws the rows beyond the screen, and a browser draws twice as many by default.
const DRAW_DISTANCE = Platform.OS === "web" ? 150 : undefined;

// Otherwise the list would follow an old row down and hide the new best match.
const STAY_PUT = { disabled: true };

/** A virtualised list of titled white cards. */
const GroupedList = <Row,>({
  groups,
  renderRow,
  renderTitle,
  resetOn,
  ...parts
}: GroupedListProps<Row>): ReactElement => {
  const layout = useLayoutStyles();
  const list = useRef<FlashListRef<Cell<Row>>>(null);
  const cells = useMemo(() => toCells(groups), [groups]);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetOn]);

  return (
    <FlashList
      ref={list}
      data={cells}
      drawDistance={DRAW_DISTANCE}
      getItemType={cellType}
      renderItem={({ item }) => (
        <View style={layout.column}>
          {"title" in item ? (
            <Text role="heading" style={layout.groupTitle}>
              {renderTitle?.(item.title) ?? item.title}
            </Text>
          ) : (
            renderRow(item.row, { first: item.first, last: item.last })
          )}
        </View>
      )}
      {...parts}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll, even the return to the top, would take the focus from the search field.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={layout.list}
    />
  );
};

export default GroupedList;
