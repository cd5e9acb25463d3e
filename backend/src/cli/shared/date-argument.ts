import { type ParkDate, parkDateSchema } from "@park/domain/time/time-schema";
import { OperatorError } from "../../operator-error";

export function readDate(typed: string): ParkDate {
  const date = parkDateSchema.safeParse(typed);
  if (!date.success) throw new OperatorError(`"${typed}" is not a date (YYYY-MM-DD).`);
  return date.data;
}
