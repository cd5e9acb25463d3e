import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useListStyle } from "./screen";

interface Props<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A virtualised list that fills a screen. */
export function RowList<Row extends { id: string }>({ rows, renderRow, header, empty }: Props<Row>) {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={useListStyle()}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
    />
  );
}
