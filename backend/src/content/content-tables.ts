import type { ParkContent } from "@park/domain/content/sync-schema";
import { boolean, customType, date, json, pgTable, text, timestamp } from "drizzle-orm/pg-core";
import type { ParkSource } from "./park-source";
import type { ContentChanges } from "./content-changes";

const bytea = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength),
});

/** The park as last published. It is one row, so nobody can read half of a publish. */
export const publishedPark = pgTable("published_park", {
  onlyRow: boolean("only_row").primaryKey().default(true),
  syncedAt: text("synced_at").notNull(),
  /** The park's date when the content was made from the source. */
  date: text("date").notNull(),
  // Not jsonb, which reorders keys: versions are compared as text.
  source: json("source").$type<ParkSource>().notNull(),
  content: json("content").$type<ParkContent>().notNull(),
});

export const contentVersions = pgTable("content_versions", {
  syncedAt: text("synced_at").primaryKey(),
  changes: json("changes").$type<ContentChanges>().notNull(),
});

/** The content starts at today, so this is what remembers that the park was closed on a day that has passed. */
export const closedDays = pgTable("closed_days", { date: date("date").primaryKey() });

export const images = pgTable("images", {
  key: text("key").primaryKey(),
  bytes: bytea("bytes").notNull(),
  lastUsedAt: timestamp("last_used_at", { withTimezone: true }).notNull().defaultNow(),
});
