import { str as crc32 } from "crc-32";
import { describe, expect, test } from "vitest";
import { z } from "zod";
import { applySync } from "../apply-sync";
import { readSyncAnswer } from "../read-sync-answer";
import { COLLECTION_NAMES, CONTENT_SCHEMA_FINGERPRINT, parkContentSchema, syncAnswerSchema } from "../sync-schema";

const NOW = "2027-03-10T18:30:00.000Z";
const NEW = "from-a-newer-server";
const point = { lat: 33, lng: -116 };
const noRows = () => Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));

/** A full answer with one row wherever the schema has an enum, after `change`. */
function answerWith(change: (answer: any) => unknown = () => {}) {
  const answer = {
    ...noRows(),
    syncedAt: NOW,
    full: true,
    deleted: noRows(),
    species: [
      {
        id: "lion",
        commonName: "Lion",
        scientificName: "",
        group: "mammal",
        description: "",
        habitat: "",
        diet: "",
        conservationStatus: "VU",
        facts: [],
        imageUrls: [],
        mapPointIds: [],
        updatedAt: NOW,
      },
    ],
    mapPoints: [{ ...point, id: "cafe", name: "Cafe", category: "food", description: "" }],
    schedule: [
      { id: "talk", date: "2027-03-10", start: "11:00", end: "11:30", type: "talk", title: "", cancelled: false },
    ],
    ticketTypes: [{ id: "adult", name: "Adult", order: 1, priceMinor: 3000, currency: "USD", active: true }],
    about: { body: "", imageUrls: [] },
    parkInfo: {
      name: "Park",
      timeZone: "America/Los_Angeles",
      socialLinks: [],
      openDays: [],
      boundary: [],
      boundaryAnnexes: [],
      paths: [{ kind: "steps", walkable: true, stepFree: false, points: [point] }],
      areas: [{ kind: "water", rings: [] }],
      payment: { processor: "stripe", publishableKey: "pk" },
    },
  };
  change(answer);
  return answer;
}

test("this release's answer is read exactly as its strict schema reads it", () => {
  expect(readSyncAnswer(answerWith())).toStrictEqual(syncAnswerSchema.parse(answerWith()));
});

test("unknown collections, deleted keys and fields are dropped", () => {
  const newer = answerWith((answer) => {
    answer.tours = [{ id: "night" }];
    answer.deleted.tours = { ids: ["dawn"] };
    answer.species[0].weightKg = 190;
    answer.parkInfo.payment.wallets = ["apple"];
  });
  expect(readSyncAnswer(newer)).toEqual(answerWith());
});

describe("an unknown enum value", () => {
  /** For each enum, the content that a phone has after the value in its one row becomes unknown. */
  const outcomes = {
    "species.0.group": { species: [{ id: "lion", group: "other" }] },
    "species.0.conservationStatus": { species: [] },
    "mapPoints.0.category": { mapPoints: [] },
    "schedule.0.type": { schedule: [{ id: "talk", type: "other" }] },
    "ticketTypes.0.currency": { ticketTypes: [] },
    "parkInfo.paths.0.kind": { parkInfo: { paths: [{ kind: "path", stepFree: false }] } },
    "parkInfo.areas.0.kind": { parkInfo: { areas: [] } },
    "parkInfo.payment.processor": { parkInfo: { name: "Park", payment: { processor: "unknown" } } },
  };

  test.each(Object.entries(outcomes))(
    "in %s is generalized or left out, in a full sync and a change",
    (at, outcome) => {
      const held = applySync(undefined, readSyncAnswer(answerWith()));
      const keys = at.split(".");
      const newer = answerWith(
        (answer) => (keys.slice(0, -1).reduce((part, key) => part[key], answer)[keys.at(-1)!] = NEW),
      );

      expect(applySync(undefined, readSyncAnswer(newer))).toMatchObject(outcome);
      expect(applySync(held, readSyncAnswer({ ...newer, full: false }))).toMatchObject(outcome);
      expect(syncAnswerSchema.safeParse(newer).success).toBe(false);
    },
  );

  test("has its outcome listed above, for every enum in the schema", () => {
    function findEnums(node: any, at: string[]): string[] {
      if (node.type === "string" && (node.enum ?? node.const)) return [at.join(".")];
      return [
        ...(node.anyOf ?? node.oneOf ?? []).flatMap((option: unknown) => findEnums(option, at)),
        ...(node.items ? findEnums(node.items, [...at, "0"]) : []),
        ...Object.entries(node.properties ?? {}).flatMap(([key, child]) => findEnums(child, [...at, key])),
      ];
    }
    expect(new Set(findEnums(z.toJSONSchema(parkContentSchema), []))).toEqual(new Set(Object.keys(outcomes)));
  });

  test("leaves out a way that cannot be walked, and a row whose new kind has another shape", () => {
    const { parkInfo, mapPoints } = readSyncAnswer(
      answerWith((answer) => {
        answer.parkInfo.paths.push({ kind: "railway", walkable: false, stepFree: true, points: [] });
        answer.mapPoints.push({ id: "loop", category: "trail", line: [point] });
      }),
    );
    expect(parkInfo?.paths.map(({ kind }) => kind)).toEqual(["steps"]);
    expect(mapPoints.map(({ id }) => id)).toEqual(["cafe"]);
  });
});

test.each([
  ["a login page", "<html>Log in</html>"],
  ["other JSON", { status: "ok" }],
  ["a missing collection", answerWith((answer) => delete answer.shows)],
  ["a missing list of deletions", answerWith((answer) => delete answer.deleted.shows)],
  ["a row that is no object", answerWith((answer) => answer.species.push(7))],
  ["a row without its enum", answerWith((answer) => delete answer.species[0].group)],
  ["an enum that is no word", answerWith((answer) => (answer.mapPoints[0].category = 7))],
  ["a price that is no number", answerWith((answer) => (answer.ticketTypes[0].priceMinor = "30"))],
  ["a path without points", answerWith((answer) => delete answer.parkInfo.paths[0].points)],
  ["Stripe without its key", answerWith((answer) => delete answer.parkInfo.payment.publishableKey)],
])("%s is garbled, and is refused whole", (_, garbled) => {
  expect(() => readSyncAnswer(garbled)).toThrow(z.ZodError);
});

test("the fingerprint is that of the content's schema", () => {
  const fingerprint = (crc32(JSON.stringify(z.toJSONSchema(parkContentSchema))) >>> 0).toString(16);
  expect(CONTENT_SCHEMA_FINGERPRINT, `Set CONTENT_SCHEMA_FINGERPRINT to "${fingerprint}"`).toBe(fingerprint);
});
