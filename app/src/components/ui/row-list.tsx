import { type ReactElement, useLayoutEffect, useRef } from "react";
import { FlatList } from "react-native";
import { useListStyle } from "./screen";

/** About one screen of rows, so that no batch holds up a tap for long. */
const BATCH_SIZE = 7;

interface Props<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** The list returns to its top whenever this changes. If all its rows change too, a new `key` shows them sooner. */
  resetKey?: string;
  header?: ReactElement;
  empty: ReactElement;
}

/** A virtualised list that fills a screen. */
export function RowList<Row extends { id: string }>({ rows, renderRow, resetKey, header, empty }: Props<Row>) {
  const list = useRef<FlatList<Row>>(null);
  const shownKey = useRef(resetKey);
  useLayoutEffect(() => {
    // Skipped on mount, because scrolling forces a browser to lay out the page.
    if (shownKey.current !== resetKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownKey.current = resetKey;
  }, [resetKey]);

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={useListStyle()}
      initialNumToRender={BATCH_SIZE}
      maxToRenderPerBatch={BATCH_SIZE}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
    />
  );
}
