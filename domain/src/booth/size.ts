export interface Size {
  width: number;
  height: number;
}

/** The same shape in whole pixels, with the given long edge. A sliver keeps at least one pixel. */
export function withLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = longEdge / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Shrinks to the limit, and never enlarges. */
export function limitLongEdge(size: Size, limit: number): Size {
  return withLongEdge(size, Math.min(limit, Math.max(size.width, size.height)));
}

/** The largest size of this shape that fits inside `room`. */
export function fitInside(shape: Size, room: Size): Size {
  "worklet";
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}
