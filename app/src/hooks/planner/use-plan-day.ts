import type { OpenDay } from "@park/domain/time/opening-hours";
import type { LatLng } from "@park/domain/geo/lat-lng";
import { isOutsidePark } from "@park/domain/geo/whereabouts";
import { getWalkingNetwork } from "@park/domain/paths/walking-network";
import { defaultOptions, earliestArrival, keepToHours } from "@park/domain/planner/day-options";
import { planHighlights } from "@park/domain/planner/highlights";
import type { DayOptions } from "@park/domain/planner/itinerary-schema";
import { planDay } from "@park/domain/planner/plan-day";
import { measureProgress } from "@park/domain/planner/progress";
import { toMinutesOfDay } from "@park/domain/time/park-time";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { stepFreeAtom } from "@/atoms/map-atoms";
import { itineraries, wishes } from "@/atoms/planner-atoms";
import { isLocationAllowed, locateQuietly } from "@/services/location/location";
import { feelSuccess } from "@/services/screen/haptics";
import { runInSlices } from "@/utils/run-in-slices";
import { useParkContent } from "../content/use-content";
import { useTrialFix } from "../map/use-trial-fix";
import { useParkNow } from "../shell/use-park-now";
import { useReportedSave } from "../ui/use-feedback";
import { useDayChoices } from "./use-day-choices";
import { useItinerary } from "./use-itinerary";

interface Order {
  options: DayOptions;
  highlights?: boolean;
}

/** Plans a day and stores it. A day that has an itinerary carries on from what was done, and from here and now. */
export function usePlanDay(day: OpenDay) {
  const store = useStore();
  const { parkInfo } = useParkContent();
  const now = useParkNow();
  const choices = useDayChoices(day.date);
  const readPosition = useReadPositionInPark();
  const reportSave = useReportedSave();
  const stepFree = useAtomValue(stepFreeAtom) ?? false;
  const current = useItinerary(day.date);
  const earliest = earliestArrival(day, now);

  async function findProgress({ arrive }: DayOptions) {
    if (!current) return undefined;
    const hasBegun = day.date === now.date && now.time >= arrive;
    const position = hasBegun ? await readPosition() : current.exit;
    // A fix can take seconds, in which another stop may have been ticked off.
    const latest = store.get(itineraries.allAtom).find(({ date }) => date === day.date) ?? current;
    return measureProgress(latest, choices, { time: toMinutesOfDay(hasBegun ? now.time : arrive), position });
  }

  async function planAndSave({ options, highlights }: Order) {
    const arrive = !current && options.arrive < earliest ? earliest : options.arrive;
    const request = { ...choices, options: keepToHours({ ...options, arrive }, day) };
    const progress = await findProgress(request.options);
    const network = getWalkingNetwork(parkInfo, options);
    const planned = highlights
      ? await runInSlices(planHighlights(request, network, progress))
      : { itinerary: await runInSlices(planDay(request, network, progress)), wishes: [] };

    await Promise.all(planned.wishes.map((wish) => store.set(wishes.saveAtom, wish)));
    await store.set(itineraries.saveAtom, planned.itinerary);
    feelSuccess();
  }

  const { mutateAsync, isPending } = useMutation({ mutationFn: planAndSave, networkMode: "always" });

  return {
    /** The options of the day's itinerary if it has one, or else defaults from the park's hours. */
    options: { ...(current ? keepToHours(current.options, day) : defaultOptions(day, now)), stepFree },
    planning: isPending,
    /** Resolves with whether the itinerary was saved. */
    plan: (order: Order) => reportSave(mutateAsync(order)),
  };
}

/** Reads where in the park the visitor is, without ever prompting. Null when that is unknown or they are elsewhere. */
function useReadPositionInPark(): () => Promise<LatLng | null> {
  const { parkInfo } = useParkContent();
  const trialFix = useTrialFix();

  return async () => {
    if (trialFix) return trialFix;
    if (!(await isLocationAllowed())) return null;
    const result = await locateQuietly();
    return result.status === "found" && !isOutsidePark(result.fix, parkInfo) ? result.fix : null;
  };
}
