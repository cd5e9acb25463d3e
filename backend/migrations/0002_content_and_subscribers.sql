CREATE TABLE "content_versions" (
	"synced_at" text PRIMARY KEY NOT NULL,
	"changes" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"key" text PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "published_park" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"synced_at" text NOT NULL,
	"date" text NOT NULL,
	"source" json NOT NULL,
	"content" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscribers" (
	"email" text PRIMARY KEY NOT NULL,
	"first_name" text,
	"consented_at" timestamp with time zone NOT NULL,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "subscribers_unsubscribe_token_unique" UNIQUE("unsubscribe_token")
);
