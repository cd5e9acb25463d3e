import { type Atom, atom } from "jotai";
import pLimit from "p-limit";
import { z } from "zod";
import { writeMakingRoom } from "@/services/storage/content-keeper";
import { type Changes, changeValues, listKeys, readValues } from "@/services/storage/key-value-store";

const PREFIX = "record/";
const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

type StoredTexts = ReadonlyMap<string, string>;

/** Every record on the phone as its stored text, by key. Changed only once the disk has the change. */
const storedTextAtom = atom<StoredTexts>(new Map());

/** Reads and writes take turns, so that a reload never overtakes a save. */
const inTurn = pLimit(1);

export const loadRecordsAtom = atom(null, (_get, set) =>
  inTurn(async () => {
    const keys = await listKeys(PREFIX);
    const values = await readValues(keys);
    set(storedTextAtom, new Map(keys.map((key, index) => [key, values[index] ?? ""])));
  }),
);

/** Changes the records under these key prefixes in one step. It starts from storage, which another window may have changed. */
export const changeRecordsAtom = atom(null, (get, set, prefixes: string[], change: (stored: StoredTexts) => Changes) =>
  inTurn(async () => {
    let current: Changes = [];
    await writeMakingRoom(() =>
      changeValues(prefixes, (stored) => {
        const changes = change(stored).filter(([key, text]) => text !== stored.get(key));
        current = [...stored, ...changes];
        return changes;
      }),
    );

    const texts = new Map(
      [...get(storedTextAtom)].filter(([key]) => !prefixes.some((prefix) => key.startsWith(prefix))),
    );
    for (const [key, text] of current) {
      if (text === undefined) texts.delete(key);
      else texts.set(key, text);
    }
    set(storedTextAtom, texts);
  }),
);

interface RecordFormat<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

/** Every kind of record defined so far, by its stored name. Tests open each release's data through it. */
export const recordKinds = new Map<string, Atom<unknown[]>>();

/** A kind of record with one key each. One that cannot be read is skipped and left as it is. */
export function storedCollection<Value>({
  name,
  version,
  schema,
  idOf,
}: RecordFormat<Value> & { idOf: (value: Value) => string }) {
  const prefix = `${PREFIX}${name}/`;
  const toText = (data: Value) => JSON.stringify({ version, data: schema.parse(data) });

  function fromText(text: string | undefined): Value | undefined {
    try {
      const envelope = envelopeSchema.parse(JSON.parse(text ?? ""));
      return envelope.version === version ? schema.parse(envelope.data) : undefined;
    } catch {
      return undefined;
    }
  }

  const textsIn = (stored: StoredTexts) =>
    [...stored]
      .filter(([key]) => key.startsWith(prefix))
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([, text]) => text);
  const fromTexts = (texts: string[]) => texts.map(fromText).filter((value) => value !== undefined);

  // One string, so that saving a record of another kind leaves this list's identity alone.
  const textsAtom = atom((get) => JSON.stringify(textsIn(get(storedTextAtom))));
  const allAtom = atom((get) => fromTexts(JSON.parse(get(textsAtom)) as string[]));
  recordKinds.set(name, allAtom);

  const changeOneAtom = atom(null, (_get, set, id: string, change: (text: string | undefined) => string | undefined) =>
    set(changeRecordsAtom, [prefix + id], (stored) => [[prefix + id, change(stored.get(prefix + id))]]),
  );

  return {
    /** In order of id. */
    allAtom,
    saveAtom: atom(null, (_get, set, value: Value) => set(changeOneAtom, idOf(value), () => toText(value))),
    /** Changes the record as it is when its turn comes. Does nothing if it has gone. */
    updateAtom: atom(null, (_get, set, id: string, change: (value: Value) => Value) =>
      set(changeOneAtom, id, (text) => {
        const value = fromText(text);
        return value === undefined ? text : toText(change(value));
      }),
    ),
    removeAtom: atom(null, (_get, set, id: string) => set(changeOneAtom, id, () => undefined)),

    // These three let `changeRecordsAtom` change several kinds of record together.
    prefix,
    readAll: (stored: StoredTexts) => fromTexts(textsIn(stored)),
    listChanges(before: Value[], after: Value[]): Changes {
      const remaining = new Set(after.map(idOf));
      const saved = after.filter((value) => !before.includes(value));
      const removed = before.filter((value) => !remaining.has(idOf(value)));
      return [
        ...saved.map((value): Changes[number] => [prefix + idOf(value), toText(value)]),
        ...removed.map((value): Changes[number] => [prefix + idOf(value), undefined]),
      ];
    },
  };
}

/** A single record, such as a setting. Writing `undefined` removes it. */
export function storedValue<Value>(format: RecordFormat<Value>) {
  const id = "current";
  const { allAtom, saveAtom, removeAtom } = storedCollection({ ...format, idOf: () => id });
  return atom(
    (get): Value | undefined => get(allAtom)[0],
    (_get, set, value: Value | undefined) => (value === undefined ? set(removeAtom, id) : set(saveAtom, value)),
  );
}
