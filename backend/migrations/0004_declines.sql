CREATE TABLE "declines" (
	"address" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "declines_address" ON "declines" USING btree ("address","at");