import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { type Availability, availabilitySchema, type Scarcity } from "@park/domain/orders/availability-schema";
import { ticketTypesOnSale } from "@park/domain/orders/pricing";
import type { ContentService, Offer } from "../content/content-service";
import { createRefresher } from "../content/refresher";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { daysOnSale } from "./order-quote";
import { readPlacesSold } from "./places";

/** "Few" is a share of a capacity that is never published, so it tells nobody how many were sold. */
const FEW_SHARE = 0.1;

interface AvailabilityContext {
  db: Database;
  content: ContentService;
  now(): number;
}

export const availabilityRoutes: FastifyPluginAsyncZod<AvailabilityContext> = async (app, { db, content, now }) => {
  // Requests that arrive together share one query, so a crowd costs the database one connection at most.
  let latest: Availability | undefined;
  const { refresh } = createRefresher(
    async () => void (latest = await readAvailability(db, content.offer(), now())),
    (err) => app.log.warn({ err }, "cannot read availability"),
  );

  app.get(
    "/availability",
    {
      schema: {
        summary: "List the days and ticket types that are sold out or have few left",
        response: { 200: availabilitySchema },
      },
    },
    async (_request, reply) => {
      await refresh();
      if (!latest) throw new ApiError(503, "unavailable", "The service is unavailable. Try again shortly.");
      reply.header("cache-control", "public, max-age=0, s-maxage=5");
      return latest;
    },
  );
};

async function readAvailability(db: Database, offer: Offer | undefined, now: number): Promise<Availability> {
  const availability: Availability = { days: [], ticketTypes: [] };
  const dates = offer ? daysOnSale(offer, now).map(({ date }) => date) : [];
  if (!offer || !dates[0]) return availability;

  const soldByDate = new Map(dates.map((date) => [date, new Map<string, number>()]));
  for (const { visitDate, ticketTypeId, places } of await readPlacesSold(db, dates[0])) {
    soldByDate.get(visitDate)?.set(ticketTypeId, places);
  }
  for (const [date, sold] of soldByDate) {
    const people = [...sold.values()].reduce((sum, places) => sum + places, 0);
    const status = scarcityOf(people, offer.capacities.days[date]);
    if (status) availability.days.push({ date, status });
    for (const { id } of ticketTypesOnSale(offer.ticketTypes, date)) {
      const status = scarcityOf(sold.get(id) ?? 0, offer.capacities.ticketTypes[id]);
      if (status) availability.ticketTypes.push({ date, ticketTypeId: id, status });
    }
  }
  return availability;
}

function scarcityOf(sold: number, capacity = Infinity): Scarcity | undefined {
  if (sold >= capacity) return "sold_out";
  return sold > 0 && sold >= Math.floor(capacity * (1 - FEW_SHARE)) ? "few_left" : undefined;
}
