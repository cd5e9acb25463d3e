import { z } from "zod";

/** Rules that a person can break carry one of these keys as their message; the app shows it translated. */
export type ContactProblem = "nameMissing" | "nameTooLong" | "nameInvalid" | "emailInvalid" | "consentMissing";

export const personNameSchema = z
  .string()
  .trim()
  .max(100, "nameTooLong")
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, "nameInvalid");

export const emailSchema = z.string().trim().max(254, "emailInvalid").check(z.email("emailInvalid"));
