import { z } from "zod";

/** The schemas' error messages are these keys, which the app translates. */
export type ContactProblem = "nameMissing" | "nameTooLong" | "nameInvalid" | "emailInvalid" | "consentMissing";

export const personNameSchema = z
  .string()
  .trim()
  .max(100, "nameTooLong")
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, "nameInvalid");

const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
/** In any script. The last label is a word, or a word in its ASCII spelling. */
const DOMAIN = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+(\p{L}[\p{L}\p{M}]+|[xX][nN]--[a-zA-Z\d-]+)$/u;
const LONGEST_EMAIL = 254;

/** The part before the @ must be ASCII, because many mail systems cannot deliver to any other. */
function isEmailAddress(text: string): boolean {
  const [mailbox = "", domain = "", ...more] = text.split("@");
  return text.length <= LONGEST_EMAIL && more.length === 0 && MAILBOX.test(mailbox) && DOMAIN.test(domain);
}

export const emailSchema = z
  .string()
  .trim()
  .refine(isEmailAddress, "emailInvalid")
  .meta({ format: "idn-email", maxLength: LONGEST_EMAIL });
