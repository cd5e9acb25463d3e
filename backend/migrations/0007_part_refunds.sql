ALTER TABLE "orders" ADD COLUMN "refund_due_minor" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "returned_minor" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "refund_pending_minor" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "refund_refusals" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "local_payments" ADD COLUMN "returned_minor" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Until now every refund was of a whole order.
UPDATE "orders" SET
	"refund_due_minor" = "total_minor",
	"returned_minor" = CASE WHEN "refund_status" = 'succeeded' THEN "total_minor" ELSE 0 END,
	"refund_pending_minor" = CASE WHEN "refund_status" = 'pending' THEN "total_minor" ELSE 0 END
WHERE "status" = 'refunded';--> statement-breakpoint
UPDATE "local_payments" SET "outcome" = 'charged', "returned_minor" = "amount_minor" WHERE "outcome" = 'refunded';
