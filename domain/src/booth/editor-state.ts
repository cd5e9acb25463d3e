import { record, redo, startHistory, undo, type History } from "./history";
import type { Scene } from "./scene";
import { findSelectedLayer, type Selection } from "./scene-moves";

export interface EditorState {
  history: History<Scene>;
  selection: Selection;
}

export type EditorAction =
  | { type: "edit"; change: (scene: Scene) => Scene }
  | { type: "select"; selection: Selection }
  | { type: "selectNext" | "undo" | "redo" };

const FIRST_SHOT: Selection = { kind: "shot", index: 0 };

export function startEditing(scene: Scene): EditorState {
  return { history: startHistory(scene), selection: FIRST_SHOT };
}

/**
 * Moves to another point in the history. A layer that appears there is selected, and one that disappears is deselected.
 */
function travel({ history, selection }: EditorState, next: History<Scene>): EditorState {
  const known = new Set(history.present.layers.map((layer) => layer.id));
  const added = next.present.layers.find((layer) => !known.has(layer.id));
  if (added) return { history: next, selection: { kind: "layer", id: added.id } };
  const isGone = selection.kind === "layer" && !findSelectedLayer(next.present, selection);
  return { history: next, selection: isGone ? FIRST_SHOT : selection };
}

/** Steps through the shots, then the layers, and round again. */
function nextSelection({ shots, layers }: Scene, selection: Selection): Selection {
  const position =
    selection.kind === "shot" ? selection.index : shots.length + layers.findIndex(({ id }) => id === selection.id);
  if (position + 1 < shots.length) return { kind: "shot", index: position + 1 };
  const layer = layers[position + 1 - shots.length];
  return layer ? { kind: "layer", id: layer.id } : FIRST_SHOT;
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  const { history, selection } = state;
  switch (action.type) {
    case "edit":
      return travel(state, record(history, action.change(history.present)));
    case "undo":
      return travel(state, undo(history));
    case "redo":
      return travel(state, redo(history));
    case "select":
      return { history, selection: action.selection };
    case "selectNext":
      return { history, selection: nextSelection(history.present, selection) };
  }
}
