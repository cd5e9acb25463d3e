import { base64urlnopad } from "@scure/base";
import crc32 from "crc-32";
import fc from "fast-check";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { describe, expect, it } from "vitest";
import { decodeShare, encodeShare, MAX_FRAGMENT_LENGTH } from "../share-codec";
import { MAX_SHARED_PLAN_ITEMS, type Share } from "../share-schema";

fc.configureGlobal({ seed: 5, numRuns: 100 });

const instant = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2060-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const date = instant.map((iso) => iso.slice(0, 10));
const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
const position = { lat: degrees(90), lng: degrees(180) };
const text = (minLength: number, maxLength: number) => fc.string({ unit: "binary", minLength, maxLength, size: "max" });
const slug = fc.stringMatching(/^[a-z][a-z-]{3,20}$/);

const meeting = fc.record({
  kind: fc.constant("meeting"),
  ...position,
  mapPointId: fc.option(slug, { nil: undefined }),
  date,
  time: instant.map((iso) => iso.slice(11, 16)),
  note: text(0, 40),
});
const itemId = fc.tuple(slug, date).map((parts) => parts.join("-"));

const anyShare: fc.Arbitrary<Share> = fc.oneof(
  fc.record({ kind: fc.constant("plan"), itemIds: fc.array(itemId, { minLength: 1, maxLength: 20, size: "max" }) }),
  fc.record({
    kind: fc.constant("plan"),
    itemIds: fc.array(itemId, { maxLength: 5 }),
    meetings: fc.array(meeting, { minLength: 1, maxLength: 2 }),
  }),
  meeting,
  fc.record({
    kind: fc.constant("parking"),
    ...position,
    accuracyM: fc.option(fc.nat(500), { nil: undefined }),
    note: text(0, 40),
    savedAt: instant,
  }),
  fc.record({
    kind: fc.constant("ticket"),
    orderNumber: slug,
    visitDate: date,
    codePayload: text(1, 20),
    lines: fc.array(fc.record({ name: text(1, 12), qty: fc.integer({ min: 1, max: 10 }) }), {
      minLength: 1,
      maxLength: 6,
    }),
  }),
);

/** A fragment with a right checksum around any contents. */
function wrap(json: string): string {
  const body = base64urlnopad.encode(deflateSync(strToU8(json)));
  return `v1.${body}.${(crc32.str(body) >>> 0).toString(16).padStart(8, "0")}`;
}

describe("the share codec", () => {
  it("gives back every share that it was given", () => {
    fc.assert(fc.property(anyShare, (share) => void expect(decodeShare(encodeShare(share))).toEqual({ share })));
  });

  it("writes only what a URL and a chat app leave alone", () => {
    fc.assert(fc.property(anyShare, (share) => void expect(encodeShare(share)).toMatch(/^[\w.-]+[a-z\d]$/)));
  });

  it("calls a link damaged wherever it was cut short", () => {
    fc.assert(
      fc.property(anyShare, (share) => {
        const fragment = encodeShare(share);
        const problems = [...fragment].map((_, length) => decodeShare(fragment.slice(0, length)).problem);
        expect(new Set(problems)).toEqual(new Set(["damaged"]));
      }),
    );
  });

  it("refuses a link with any one character changed", () => {
    const character = fc.string({ unit: "binary-ascii", minLength: 1, maxLength: 1 });
    fc.assert(
      fc.property(anyShare, fc.nat(), character, (share, place, replacement) => {
        const characters = [...encodeShare(share)];
        fc.pre(characters.splice(place % characters.length, 1, replacement)[0] !== replacement);
        expect(decodeShare(characters.join(""))).toHaveProperty("problem");
      }),
    );
  });

  it("refuses any other text or contents without throwing", () => {
    const fragment = fc.oneof(fc.string({ unit: "binary" }), fc.json().map(wrap), fc.string().map(wrap));
    fc.assert(fc.property(fragment, (other) => void expect(decodeShare(other)).toHaveProperty("problem")));
  });

  it("tells a newer link and a foreign one from a damaged one", () => {
    expect(decodeShare(`v2.${"anything at all ".repeat(100)}`)).toEqual({ problem: "newer" });
    expect(decodeShare("section-2")).toEqual({ problem: "foreign" });
  });

  it("keeps reading the links of version 1", () => {
    expect(
      decodeShare("v1.q1bKzsxLUbJSKshJzFPSUcosSc31TClWsopWyi8pSS3STUtNTcnMS9c1MjAy1zUw0zUwVYqtBQA.ce21c4e8"),
    ).toEqual({ share: { kind: "plan", itemIds: ["otter-feeding-2027-06-05"] } });
  });

  it("stops inflating a short link that holds half a megabyte", () => {
    const fragment = wrap(JSON.stringify({ kind: "plan", padding: " ".repeat(500_000), itemIds: ["otters"] }));

    expect(fragment.length).toBeLessThanOrEqual(MAX_FRAGMENT_LENGTH);
    expect(decodeShare(fragment)).toEqual({ problem: "damaged" });
  });

  it("neither writes nor reads a share that is empty or past the limits", () => {
    const tooMany = { kind: "plan", itemIds: Array(MAX_SHARED_PLAN_ITEMS + 1).fill("otters") } as const;
    const tooLong = { kind: "plan", itemIds: fc.sample(fc.uuid(), MAX_SHARED_PLAN_ITEMS) } as const;

    for (const share of [tooMany, tooLong, { kind: "plan", itemIds: [], meetings: [] }]) {
      expect(encodeShare(share)).toBeUndefined();
      expect(decodeShare(wrap(JSON.stringify(share)))).toEqual({ problem: "damaged" });
    }
  });

  it("leaves the order's id, buyer and prices out of a ticket", () => {
    const ticket = { kind: "ticket", orderNumber: "K7M-4QP", visitDate: "2027-06-05", codePayload: "code" } as const;
    const order = {
      ...ticket,
      id: "0b9f6a52-5f0c-4f0e-9d55-1d3c1f6f8a11",
      buyerEmail: "ana@example.com",
      lines: [{ name: "Adult", qty: 2, priceMinor: 3000 }],
    };

    const [, body] = encodeShare(order).split(".");

    expect(JSON.parse(strFromU8(inflateSync(base64urlnopad.decode(body))))).toEqual({
      ...ticket,
      lines: [{ name: "Adult", qty: 2 }],
    });
  });
});
