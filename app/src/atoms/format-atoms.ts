import { createFormat } from "@park/domain/text/format";
import { atom } from "jotai";
import { uses24HourClock, usesMeters } from "@/services/locale/regional-settings";
import { clockAtomFor, oncePerZone, tickAtom } from "./clock-atoms";

/** Android sends no event when its 24-hour switch is flipped, so a setting is read again on every tick. */
function settingAtom(read: () => boolean) {
  return atom((get) => {
    get(tickAtom);
    return read();
  });
}

const uses24HourClockAtom = settingAtom(uses24HourClock);
const usesMetersAtom = settingAtom(usesMeters);

export const formatAtomFor = oncePerZone((timeZone) => {
  // A separate atom, so that the formatter is rebuilt when the date changes and not every minute.
  const todayAtom = atom((get) => get(clockAtomFor(timeZone)).date);
  return atom((get) =>
    createFormat({
      today: get(todayAtom),
      uses24HourClock: get(uses24HourClockAtom),
      usesMeters: get(usesMetersAtom),
      keepsTogether: true,
    }),
  );
});
