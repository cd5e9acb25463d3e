CREATE TABLE "publications" (
	"id" serial PRIMARY KEY NOT NULL,
	"publisher" text,
	"published_at" timestamp with time zone NOT NULL,
	"replaced" text[] NOT NULL
);
