import type { Size } from "./size";
import type { Rect } from "./scene";

interface Grid {
  count: number;
  columns: number;
  gap: number;
}

/** Equal cells that fill an area, row by row. A short last row is centered. */
export function layOutGrid(area: Rect, { count, columns, gap }: Grid): Rect[] {
  const width = (area.width + gap) / columns - gap;
  const height = (area.height + gap) / Math.ceil(count / columns) - gap;
  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columns);
    const emptyCells = Math.max(0, (row + 1) * columns - count);
    const column = (index % columns) + emptyCells / 2;
    return { x: area.x + column * (width + gap), y: area.y + row * (height + gap), width, height };
  });
}

export function toFractions({ x, y, width, height }: Rect, whole: Size): Rect {
  return { x: x / whole.width, y: y / whole.height, width: width / whole.width, height: height / whole.height };
}
