import { hash } from "node:crypto";
import type { ParkDate } from "@park/domain/time/time-schema";
import { isSameJson } from "../content/content-changes";
import type { ParkSource } from "../content/park-source";
import type { PreviewedChange } from "./publishing-schema";
import { listItems, type ParkItem } from "./park-items";

const LONGEST_VALUE_SHOWN = 40;

/** Hashes of one value before and after a publish. Each includes the item and field, so it matches only there. */
export interface Edit {
  before: string;
  after: string;
}

interface SourceChange extends PreviewedChange {
  /** One for each of its fields, or one alone if it is added or removed. */
  edits: Edit[];
}

/** What publishing `next` over `previous` adds, changes and removes. */
export function compareSources(previous: ParkSource | undefined, next: ParkSource, today: ParkDate): SourceChange[] {
  const byKey = (items: ParkItem[]) => new Map(items.map((item) => [item.key, item]));
  const old = byKey(previous ? listItems(previous, today) : []);
  const fresh = byKey(listItems(next, today));

  return [...new Map([...old, ...fresh])].flatMap(([key, { kind, name }]): SourceChange[] => {
    const [before, after] = [old.get(key)?.fields, fresh.get(key)?.fields];
    if (!before || !after) {
      return [{ action: after ? "added" : "removed", kind, name, fields: [], edits: [editOf(key, !!before, !!after)] }];
    }
    const differing = Object.keys({ ...before, ...after }).filter((field) => !isSameJson(before[field], after[field]));
    if (differing.length === 0) return [];
    const fields = differing.map((field) => ({
      name: field.replace(/Url(?=s?$)/, ""),
      before: inBrief(before[field]),
      after: inBrief(after[field]),
    }));
    const edits = differing.map((field) => editOf(`${key}/${field}`, before[field], after[field]));
    return [{ action: "changed", kind, name, fields, edits }];
  });
}

function editOf(where: string, before: unknown, after: unknown): Edit {
  const fingerprint = (value: unknown) => hash("sha256", JSON.stringify([where, value]), "base64").slice(0, 16);
  return { before: fingerprint(before), after: fingerprint(after) };
}

function inBrief(value: unknown): string | undefined {
  if (typeof value === "object") return undefined;
  const text = String(value ?? "");
  return text.length <= LONGEST_VALUE_SHOWN ? text : undefined;
}
