import { z } from "zod";
import { scheduleItemSchema, scheduleTypeSchema, speciesGroupSchema, speciesSchema } from "./content-schema";
import { type ParkInfo, parkAreaSchema, parkInfoSchema, parkPathSchema } from "./park-info-schema";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  collectionsSchema,
  type SyncAnswer,
  syncAnswerSchema,
} from "./sync-schema";

/**
 * Reads the answer of a server that may be newer than the app. Unknown fields and collections are dropped. An unknown
 * enum value becomes a general one where that is still true, and otherwise its row is left out. Anything else that does
 * not fit means that the answer is garbled, and throws.
 */
export function readSyncAnswer(data: unknown): SyncAnswer {
  const { parkInfo, deleted, ...answer } = outlineSchema.parse(data);

  const collections = forEachCollection((name) => {
    const { known, unknown } = sortOut(answer[name], rowSchemas[name]);
    // The app may hold an earlier version of a row that it can no longer read, and that version is now wrong.
    deleted[name].push(...unknown.map((row) => identifiedSchema.parse(row).id));
    return known;
  }) as Collections;

  return { ...answer, ...collections, deleted, parkInfo: parkInfo && readParkInfo(parkInfo) };
}

function forEachCollection<Value>(valueOf: (name: CollectionName) => Value) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, valueOf(name)])) as Record<CollectionName, Value>;
}

/** The enum's own values, with any other word read as `fallback`. */
const orElse = <Enum extends z.ZodEnum>(known: Enum, fallback: z.infer<Enum>) =>
  known.or(z.string().transform(() => fallback));

const unreadRowsSchema = z.array(z.unknown());
const identifiedSchema = z.object({ id: z.string() });

const parkOutlineSchema = parkInfoSchema.extend({
  paths: unreadRowsSchema,
  areas: unreadRowsSchema,
  payment: z.looseObject({ processor: z.string() }),
});

/** Checks everything in the answer but its rows, which are then read one by one. */
const outlineSchema = syncAnswerSchema.extend({
  ...forEachCollection(() => unreadRowsSchema),
  parkInfo: parkOutlineSchema.nullable(),
  deleted: z.object(forEachCollection(() => z.array(z.string()))),
});

const rowSchemas: Record<CollectionName, z.ZodType<{ id: string }>> = {
  ...forEachCollection((name) => collectionsSchema.shape[name].element),
  species: speciesSchema.extend({ group: orElse(speciesGroupSchema, "other") }),
  schedule: scheduleItemSchema.extend({ type: orElse(scheduleTypeSchema, "other") }),
};

/** A way of an unknown kind counts as a path if it can be walked, since leaving it out would cut routes. */
const walkablePathSchema = parkPathSchema.extend({
  kind: orElse(parkPathSchema.shape.kind, "path"),
  walkable: z.literal(true),
});

function readParkInfo({ paths, areas, payment, ...rest }: z.infer<typeof parkOutlineSchema>): ParkInfo {
  const setupSchema = parkInfoSchema.shape.payment;
  const knowsProcessor = setupSchema.options.some(({ shape }) => shape.processor.value === payment.processor);
  return {
    ...rest,
    paths: paths.flatMap((row) => walkablePathSchema.safeParse(row).data ?? sortOut([row], parkPathSchema).known),
    areas: sortOut(areas, parkAreaSchema).known,
    payment: knowsProcessor ? setupSchema.parse(payment) : { processor: "unknown" },
  };
}

/** Separates the rows that fit from those with an unknown enum value. Throws on a row that is neither. */
function sortOut<Row>(rows: unknown[], schema: z.ZodType<Row>): { known: Row[]; unknown: unknown[] } {
  const known: Row[] = [];
  const unknown: unknown[] = [];
  for (const row of rows) {
    const { data, error } = schema.safeParse(row, { reportInput: true });
    if (!error) known.push(data);
    else if (error.issues.some(({ code, input }) => code === "invalid_value" && typeof input === "string")) {
      unknown.push(row);
    } else throw error;
  }
  return { known, unknown };
}
