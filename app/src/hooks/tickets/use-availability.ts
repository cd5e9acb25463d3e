import type { Availability } from "@park/domain/orders/availability-schema";
import { NOTHING_SCARCE } from "@park/domain/tickets/visit-days";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchAvailability } from "@/api/orders-api";
import { MINUTE_MS } from "@/constants/timing";
import { contentQuery } from "../content/content-query";

const availabilityQuery = queryOptions({ queryKey: ["availability"], queryFn: fetchAvailability });

/** What has sold out or nearly has. It is asked for when a screen opens, and every minute while that stays open. */
export function useAvailability(): Availability {
  return useQuery({ ...availabilityQuery, refetchInterval: MINUTE_MS }).data ?? NOTHING_SCARCE;
}

/** The usual cause of a refusal is that the park has changed something, or has sold out. */
export function useRefreshOffer(): () => void {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.prefetchQuery({ ...contentQuery, staleTime: 0 });
    void queryClient.invalidateQueries(availabilityQuery);
  };
}
