import fc from "fast-check";
import { expect, it } from "vitest";
import { z } from "zod";
import { emailSchema } from "../contact-schema";

it.each([
  "tom&ann@example.org",
  "o'brien+park@mail.example.co.uk",
  "ann@bücher.example",
  "ann@bu\u0308cher.example",
  "ann@xn--bcher-kva.example",
  "ivan@пример.рф",
  "ivan@xn--e1afmkfd.xn--p1ai",
  "asha@उदाहरण.भारत",
  "li@例子.中国",
])("accepts %s as it was typed", (email) => {
  expect(emailSchema.parse(` ${email} `)).toBe(email);
});

it.each([
  "",
  "ann",
  "ann@example",
  "ann@example.c",
  "ann@example.c0m",
  "ann@example,org",
  "ann@example..org",
  "ann@example.org.",
  "ann@-example.org",
  "ann@exam\0ple.org",
  "ann@\ud83e.org",
  "ann@example.org@example.org",
  "ann@example.org, tom@example.org",
  "@example.org",
  ".ann@example.org",
  "ann..lee@example.org",
  "ann lee@example.org",
  "josé@example.org",
  `${"a".repeat(243)}@example.org`,
])("refuses %j with one message", (email) => {
  expect(emailSchema.safeParse(email).error.issues.map(({ message }) => message)).toEqual(["emailInvalid"]);
});

it("accepts every address that zod's own rule does, which stored orders were checked with", () => {
  const candidates = fc.stringMatching(/^[aZ0_'+.-]{1,6}@[aZ0-]{1,3}(\.[aZ0-]{1,3})?\.[aZ]{2,3}$/);
  const accepted = candidates.filter((email) => z.email().safeParse(email).success);
  fc.assert(
    fc.property(accepted, (email) => emailSchema.safeParse(email).success),
    { seed: 1, numRuns: 500 },
  );
});
