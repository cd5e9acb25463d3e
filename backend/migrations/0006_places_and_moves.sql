CREATE TABLE "closed_days" (
	"date" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guesses" (
	"subject" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"since" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places_taken" (
	"visit_date" date NOT NULL,
	"ticket_type_id" text NOT NULL,
	"places" integer NOT NULL,
	CONSTRAINT "places_taken_visit_date_ticket_type_id_pk" PRIMARY KEY("visit_date","ticket_type_id")
);
--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "entered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "first_visit_date" date;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "moved_revision" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "limits" jsonb;--> statement-breakpoint
UPDATE "orders" SET "entered" = true WHERE "id" IN (SELECT "order_id" FROM "admissions");--> statement-breakpoint
CREATE FUNCTION next_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.revision := OLD.revision + 1;
	RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER "orders_next_revision" BEFORE UPDATE ON "orders" FOR EACH ROW
WHEN ((OLD.status, OLD.visit_date, OLD.lines, OLD.entered) IS DISTINCT FROM (NEW.status, NEW.visit_date, NEW.lines, NEW.entered))
EXECUTE FUNCTION next_revision();--> statement-breakpoint
-- The places that one order holds.
CREATE FUNCTION places_held(status text, lines jsonb) RETURNS TABLE (ticket_type_id text, places integer)
LANGUAGE sql IMMUTABLE AS $$
	SELECT line ->> 'ticketTypeId', (line ->> 'qty')::integer - coalesce((line ->> 'refundedQty')::integer, 0)
	FROM jsonb_array_elements(lines) AS line
	WHERE status IN ('pending', 'paid')
$$;--> statement-breakpoint
INSERT INTO "places_taken" ("visit_date", "ticket_type_id", "places")
SELECT visit_date, ticket_type_id, sum(places) FROM "orders", places_held(status, lines) GROUP BY 1, 2;--> statement-breakpoint
-- Keeps places_taken in step with the orders, and fails a statement that takes more places than an order's limits leave.
-- It runs once the statement holds its orders, and then locks their days in date order, so nothing can deadlock.
CREATE FUNCTION count_places() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	held_before jsonb;
	change record;
	taken_of_type integer;
BEGIN
	IF TG_OP = 'UPDATE' THEN
		SELECT jsonb_agg(held) INTO held_before
		FROM (SELECT visit_date, ticket_type_id, places FROM old_orders, places_held(status, lines)) AS held;
	END IF;
	FOR change IN
		SELECT visit_date, ticket_type_id, sum(places) AS places FROM (
			SELECT visit_date, ticket_type_id, places FROM new_orders, places_held(status, lines)
			UNION ALL
			SELECT visit_date, ticket_type_id, -places
			FROM jsonb_to_recordset(held_before) AS held (visit_date date, ticket_type_id text, places integer)
		) AS after_less_before
		GROUP BY 1, 2 HAVING sum(places) <> 0 ORDER BY 1, 2
	LOOP
		PERFORM pg_advisory_xact_lock(hashtext('wildlife-park places'), change.visit_date - DATE '2000-01-01');
		INSERT INTO places_taken (visit_date, ticket_type_id, places)
		VALUES (change.visit_date, change.ticket_type_id, change.places)
		ON CONFLICT (visit_date, ticket_type_id) DO UPDATE SET places = places_taken.places + excluded.places
		RETURNING places INTO taken_of_type;
		IF change.places > 0 AND EXISTS (
			SELECT FROM new_orders WHERE visit_date = change.visit_date AND (
				(limits -> 'ticketTypes' ->> change.ticket_type_id)::numeric < taken_of_type
				OR (limits ->> 'people')::numeric < (SELECT sum(places) FROM places_taken WHERE visit_date = change.visit_date)
			)
		) THEN
			RAISE EXCEPTION 'sold out' USING ERRCODE = 'WP001';
		END IF;
	END LOOP;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "orders_take_places" AFTER INSERT ON "orders" REFERENCING NEW TABLE AS new_orders
FOR EACH STATEMENT EXECUTE FUNCTION count_places();--> statement-breakpoint
CREATE TRIGGER "orders_change_places" AFTER UPDATE ON "orders" REFERENCING OLD TABLE AS old_orders NEW TABLE AS new_orders
FOR EACH STATEMENT EXECUTE FUNCTION count_places();
