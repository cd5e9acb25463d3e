import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from "react-native";

/**
 * A `FlatList` that keeps its place while its screen is covered. A browser then measures every row as empty and the
 * scroll position as zero, and a list that believed it would come back blank.
 */
export function List<Row>(props: FlatListProps<Row>) {
  return <FlatList CellRendererComponent={Cell} renderScrollComponent={renderScrollView} {...props} />;
}

function Cell({ onLayout, onFocusCapture, style, children }: CellRendererProps<unknown>) {
  const measure: ViewProps["onLayout"] = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return <View {...{ style, children, onFocusCapture }} onLayout={measure} />;
}

function renderScrollView({ onScroll, ...props }: ScrollViewProps) {
  return (
    <ScrollView {...props} onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event)} />
  );
}
