import { applySync } from "@park/domain/content/apply-sync";
import { COLLECTION_NAMES } from "@park/domain/content/sync-schema";
import fc from "fast-check";
import { expect, it } from "vitest";
import { answerSince, findChanges } from "../content-changes";

const rows = fc.uniqueArray(fc.record({ id: fc.constantFrom("a", "b", "__proto__"), value: fc.nat(1) }), {
  selector: (row) => row.id,
});
const page = fc.record({ value: fc.nat(1) });
const content = fc.record({
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, rows])),
  about: page,
  parkInfo: page,
});

it("brings a phone at any version to the newest content, and never both changes and deletes a row", () => {
  const converges = fc.property(fc.array(content, { minLength: 1, maxLength: 5 }), (contents) => {
    const versions = contents.map((after, index) => ({
      syncedAt: `v${index}`,
      changes: index === 0 ? {} : findChanges(contents[index - 1], after),
    }));
    const history = { syncedAt: versions.at(-1).syncedAt, content: contents.at(-1), versions };

    contents.forEach((onPhone, index) => {
      const answer = answerSince(history, `v${index}`);
      expect(answer.full).toBe(false);
      expect(findChanges(applySync(onPhone, answer), history.content)).toEqual({});
      const both = COLLECTION_NAMES.flatMap((name) =>
        answer[name].filter(({ id }) => answer.deleted[name].includes(id)),
      );
      expect(both).toEqual([]);
    });
  });
  fc.assert(converges, { seed: 2 });
});
