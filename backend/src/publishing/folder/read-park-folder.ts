import { toParkMoment } from "@park/domain/time/park-time";
import { MAX_SOURCE_MB, parkSourceSchema, type ParkSource } from "../../content/park-source";
import { warnAboutCalendar } from "./calendar-warnings";
import { describePlaces } from "./describe-places";
import { reportUnknownFiles } from "./folder-contents";
import { ParkFolder } from "./park-folder";
import { openPictures, type PictureDestination, type Pictures } from "./pictures";
import { readChanges, readHours, readTimetable } from "./read-calendar-tables";
import { readAttractions, readEvents, readFrames, readShows, readSpecies } from "./read-catalog-tables";
import { readMapFile } from "./read-map-file";
import { readAbout, readGuide, readPolicies } from "./read-pages";
import { readSettings } from "./read-settings";
import { readTickets } from "./read-tickets";

export interface CheckedPark {
  source: ParkSource;
  warnings: string[];
  /** Reads every picture to its end, and throws if any is damaged. So far only their headers have been read. */
  checkPictures(): Promise<void>;
  /** Converts and sends the pictures that the destination lacks. Throws if any of them is damaged. */
  sendPictures(destination: PictureDestination): Promise<void>;
}

/** Reads a park folder. If anything is wrong, it throws one OperatorError that lists every problem. */
export async function readParkFolder(path: string, now = Date.now()): Promise<CheckedPark> {
  const folder = await ParkFolder.open(path);
  const { problems } = folder;
  reportUnknownFiles(folder);

  const pictures = await openPictures(folder);
  const source = await readSource(folder, pictures, now);
  if (source && Buffer.byteLength(JSON.stringify(source)) > MAX_SOURCE_MB * 2 ** 20) {
    const message = `holds over ${MAX_SOURCE_MB} MB besides its pictures. Trim the map or the tables.`;
    problems.add({ file: "The folder" }, message);
  }
  if (!source || problems.count > 0) {
    await pictures.check();
    throw problems.toError();
  }

  const warnings = problems.takeWarnings();
  const throwAnyProblems = () => {
    if (problems.count > 0) throw problems.toError();
  };
  return {
    source: parkSourceSchema.parse(source),
    warnings,
    checkPictures: () => pictures.check().then(throwAnyProblems),
    sendPictures: (destination) => pictures.sendTo(destination).then(throwAnyProblems),
  };
}

async function readSource(folder: ParkFolder, pictures: Pictures, now: number): Promise<ParkSource | undefined> {
  const settings = await readSettings(folder);
  const { map, ...places } = await readMapFile(folder, pictures);
  const catalog = { folder, pictures, places };
  const shows = await readShows(catalog);
  const tickets = await readTickets(folder);
  const attractions = await readAttractions(catalog);
  const events = await readEvents(catalog, tickets);

  const countBefore = folder.problems.count;
  const hours = await readHours(folder);
  const hoursAreSound = folder.problems.count === countBefore;
  const timetable = await readTimetable(folder, places, shows);
  const changes = await readChanges(folder, timetable);
  if (hoursAreSound) {
    const today = toParkMoment(now, settings?.timeZone ?? "UTC").date;
    warnAboutCalendar({ hours, timetable, changes, attractions, events, tickets }, today, folder.problems);
  }

  const rest = {
    hours: hours.rows,
    timetable: timetable.rows,
    changes: changes.rows,
    events: events.rows,
    species: (await readSpecies(catalog)).rows,
    attractions: attractions.rows,
    shows: shows.rows,
    guide: await readGuide(folder, pictures),
    about: await readAbout(folder, pictures),
    ticketTypes: tickets.rows,
    boothFrames: (await readFrames(catalog)).rows,
  };
  const policies = await readPolicies(folder);
  if (!settings || !map) return undefined;

  const { boundary, boundaryAnnexes, paths, areas } = map;
  return {
    ...rest,
    info: { ...settings, boundary, boundaryAnnexes, paths, areas, policies },
    mapPoints: describePlaces(map.places, rest),
  };
}
