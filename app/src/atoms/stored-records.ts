import { type Atom, atom } from "jotai";
import pLimit from "p-limit";
import { z } from "zod";
import { writeMakingRoom } from "@/services/storage/content-keeper";
import { listKeys, readValues, removeValues } from "@/services/storage/key-value-store";

const PREFIX = "record/";
const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Every record on the phone as its stored text, by key. Changed only once the disk has the change. */
const storedTextAtom = atom<ReadonlyMap<string, string>>(new Map());

/** Reads and writes take turns, so that a reload never overtakes a save. */
const inTurn = pLimit(1);

export const loadRecordsAtom = atom(null, (_get, set) =>
  inTurn(async () => {
    const keys = await listKeys(PREFIX);
    const values = await readValues(keys);
    set(storedTextAtom, new Map(keys.map((key, index) => [key, values[index] ?? ""])));
  }),
);

const changeRecordAtom = atom(null, (get, set, key: string, nextText: () => string | undefined) =>
  inTurn(async () => {
    const text = nextText();
    if (text === get(storedTextAtom).get(key)) return;
    await (text === undefined ? removeValues([key]) : writeMakingRoom(key, text));
    const records = new Map(get(storedTextAtom));
    if (text === undefined) records.delete(key);
    else records.set(key, text);
    set(storedTextAtom, records);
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

  // One string, so that saving a record of another kind leaves this list's identity alone.
  const textsAtom = atom((get) =>
    JSON.stringify(
      [...get(storedTextAtom)]
        .filter(([key]) => key.startsWith(prefix))
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([, text]) => text),
    ),
  );

  const allAtom = atom((get) =>
    (JSON.parse(get(textsAtom)) as string[]).map(fromText).filter((value) => value !== undefined),
  );
  recordKinds.set(name, allAtom);

  return {
    /** In order of id. */
    allAtom,
    saveAtom: atom(null, (_get, set, value: Value) => set(changeRecordAtom, prefix + idOf(value), () => toText(value))),
    /** Changes the record as it is when its turn comes. Does nothing if it has gone. */
    updateAtom: atom(null, (get, set, id: string, change: (value: Value) => Value) =>
      set(changeRecordAtom, prefix + id, () => {
        const text = get(storedTextAtom).get(prefix + id);
        const value = fromText(text);
        return value === undefined ? text : toText(change(value));
      }),
    ),
    removeAtom: atom(null, (_get, set, id: string) => set(changeRecordAtom, prefix + id, () => undefined)),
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
