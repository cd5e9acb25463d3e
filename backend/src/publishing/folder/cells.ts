import { foldForSearch } from "@park/domain/text/search-text";
import { z } from "zod";
import { createSuggester } from "./problems";

const MAX_TEXT_LENGTH = 5_000;

/** A blank cell arrives as undefined, so every cell is required until it is made optional. */
export const text = z
  .string({ error: ({ input }) => (input === undefined ? "is empty. Fill it in." : "must be plain text.") })
  .max(MAX_TEXT_LENGTH, `is over ${MAX_TEXT_LENGTH} characters. Shorten it.`);

export const optionalText = text.default("");

export const id = text.regex(
  /^(?!\.)[^|/\\?#%\p{Cc}]{1,100}$/u,
  "cannot be an id. Use up to 100 letters, digits and dashes, such as red-panda.",
);

/** A cell that `read` makes sense of, or else a problem with this message. */
export function cell<Value>(read: (written: string) => Value | undefined, message: string) {
  return text.transform((written, context) => read(written) ?? refuse(context, written, message));
}

export function refuse(context: z.RefinementCtx, written: string, message: string): never {
  context.addIssue({ code: "custom", input: written, message });
  return z.NEVER;
}

/** One of the options, in any case, singular or plural, or else by its name in words. */
export function oneOf<Option extends string>(
  options: readonly Option[],
  inWords: Partial<Record<Option, string>> = {},
) {
  const stemOf = (word: string) => foldForSearch(word).replace(/s$/, "");
  const byStem = new Map(
    options.flatMap((option) => [option, inWords[option] ?? option].map((word) => [stemOf(word), option])),
  );
  return cell(
    (written) => byStem.get(stemOf(written)),
    `is not one of the choices. Use one of: ${options.join(", ")}.`,
  );
}

/** Several values in one cell. */
export function list<Value>(item: z.ZodType<Value, string>, separator: string | RegExp = "|") {
  return z
    .string()
    .default("")
    .transform((written) => written.split(separator).flatMap((part) => part.trim() || []))
    .pipe(z.array(item));
}

export const yesOrNo = cell((written) => {
  if (/^(true|yes|y|1)$/i.test(written)) return true;
  return /^(false|no|n|0)$/i.test(written) ? false : undefined;
}, "is neither true nor false. Write true or false.");

export const minutes = cell((written) => {
  const count = Number(/^(\d+)(?:[.,]00?)?(?: ?min\w*)?$/i.exec(written)?.[1]);
  return count >= 1 && count <= 24 * 60 ? count : undefined;
}, "is not a number of minutes. Write a whole number from 1 to 1440.");

const MAX_CAPACITY = 9_999_999;

/** A count, or null for "unlimited". "None" is refused, since it could mean no limit or no tickets. */
export const capacity = text.transform((written, context) => {
  if (/^(unlimited|no limit)$/i.test(written)) return null;
  if (/^\d+(\.\d{3})+$/.test(written))
    return refuse(context, written, "has a point in it. Write it like 1200 or 1,200.");
  const digits = /^(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.00?)?$/.exec(written)?.[1];
  const count = Number(digits?.replace(/\D/g, ""));
  if (count <= MAX_CAPACITY) return count;
  const cause = digits ? `is over ${MAX_CAPACITY.toLocaleString("en-US")}` : "is not a whole number of 0 or more";
  return refuse(context, written, `${cause}. Write it like 1200, 0 to sell none, or "unlimited".`);
});

/** Dollars, as cents. Two digits after a comma can only be cents, and three only thousands. */
export const price = cell((written) => {
  const amount = written.replace(/^(?:US)?\$\s*|^USD\s*|\s*(?:\$|USD)$/i, "");
  const [, dollars, cents = ""] = /^(\d{1,4}|[1-9],\d{3}(?=\.))(?:[.,](\d\d?))?$/.exec(amount) ?? [];
  return dollars ? Number(dollars.replace(",", "")) * 100 + Number(cents.padEnd(2, "0")) : undefined;
}, "is not a price in dollars, from 0 to 9999.99. Write it like 30.00, with no thousands separator.");

/** The ids in a file. Undefined when it could not be read, so that one problem does not show up as a hundred. */
export interface KnownIds {
  file: string;
  ids: ReadonlySet<string> | undefined;
}

export function reference({ file, ids }: KnownIds) {
  const suggest = createSuggester(ids ?? [], "Add it there, or correct it.");
  return text.transform((written, context) =>
    !ids || ids.has(written) ? written : refuse(context, written, `is not an id in ${file}. ${suggest(written)}`),
  );
}
