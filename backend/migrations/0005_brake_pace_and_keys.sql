CREATE TABLE "bulk_pace" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"booked_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "database_mode" ADD COLUMN "stripe_keys" text;--> statement-breakpoint
ALTER TABLE "declines" ADD COLUMN "sequence" bigserial PRIMARY KEY NOT NULL;--> statement-breakpoint
ALTER TABLE "declines" ADD COLUMN "order_id" uuid;--> statement-breakpoint
ALTER TABLE "declines" ADD COLUMN "payments_after" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "sweeps" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "declines" ADD CONSTRAINT "declines_order_id_unique" UNIQUE("order_id");--> statement-breakpoint
-- The published content holds the key that serve last started with. With nothing published, nothing has been sold.
UPDATE "database_mode" SET "stripe_keys" = (
	SELECT substring("content"::text from '"publishableKey":"pk_(live|test)_') FROM "published_park"
);
