import type { ReactElement } from "react";
import { List } from "./list";
import { useListStyle } from "./screen";

/** About one screen of rows, so that no batch holds up a tap for long. */
const BATCH_SIZE = 7;

interface Props<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A virtualised list that fills a screen. */
export function RowList<Row extends { id: string }>({ rows, renderRow, header, empty }: Props<Row>) {
  return (
    <List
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
