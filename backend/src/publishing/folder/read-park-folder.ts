import { OperatorError } from "../../operator-error";
import { MAX_SOURCE_MB, parkSourceSchema, type ParkSource } from "../park-source";
import { describePlaces } from "./describe-places";
import { ParkFolder } from "./park-folder";
import { NOWHERE, openPictures, type PictureDestination, type Pictures } from "./pictures";
import { readChanges, readHours, readTimetable } from "./read-calendar-tables";
import { readAttractions, readEvents, readFrames, readShows, readSpecies, readTickets } from "./read-catalog-tables";
import { readMapFile } from "./read-map-file";
import { readAbout, readGuide } from "./read-pages";
import { readSettings } from "./read-settings";

const TABLES = ["hours", "timetable", "changes", "species", "attractions", "shows", "events", "frames", "tickets"];
const KNOWN_NAMES = ["park.yaml", "map.geojson", "about.md", "guide", "images", ...TABLES.map((name) => `${name}.csv`)];

/**
 * Checks a park folder and hands its pictures to `destination`. If anything is wrong, it throws one OperatorError that
 * lists every problem.
 */
export async function readParkFolder(path: string, destination: PictureDestination = NOWHERE) {
  const folder = await ParkFolder.open(path);
  const { problems } = folder;
  reportUnknownFiles(folder);

  const pictures = await openPictures(folder);
  const source = await readSource(folder, pictures);
  if (source && Buffer.byteLength(JSON.stringify(source)) > MAX_SOURCE_MB * 2 ** 20) {
    problems.add(
      { file: "The folder" },
      `holds over ${MAX_SOURCE_MB} MB besides its pictures. Trim the map or the tables.`,
    );
  }
  await pictures.sendTo(problems.count > 0 ? NOWHERE : destination);

  if (source && problems.count === 0) return { source: parkSourceSchema.parse(source), warnings: problems.warnings };
  const verdict = `${problems.count} ${problems.count === 1 ? "problem" : "problems"} found. Nothing was published.`;
  throw new OperatorError([...problems.warnings, ...problems.list(), "", verdict].join("\n"));
}

/** An absent file unpublishes its rows, so Species.csv or species.xlsx must not pass for no file at all. */
function reportUnknownFiles({ names, problems }: ParkFolder): void {
  const absent = KNOWN_NAMES.filter((name) => !names.includes(name));
  for (const value of names.filter(
    (name) => !KNOWN_NAMES.includes(name) && !/^(readme|licen[cs]e|credits)/i.test(name),
  )) {
    problems.addUnknownName({ file: "The folder", value }, "file", absent);
  }
}

async function readSource(folder: ParkFolder, pictures: Pictures): Promise<ParkSource | undefined> {
  const settings = await readSettings(folder);
  const { map, ...places } = await readMapFile(folder, pictures);
  const catalog = { folder, pictures, places };
  const shows = await readShows(catalog);
  const tickets = await readTickets(catalog);
  const timetable = await readTimetable(folder, places, shows);
  const rest = {
    hours: (await readHours(folder)).rows,
    timetable: timetable.rows,
    changes: (await readChanges(folder, timetable)).rows,
    events: (await readEvents(catalog, tickets)).rows,
    species: (await readSpecies(catalog)).rows,
    attractions: (await readAttractions(catalog)).rows,
    shows: shows.rows,
    guide: await readGuide(folder, pictures),
    about: await readAbout(folder, pictures),
    ticketTypes: tickets.rows,
    boothFrames: (await readFrames(catalog)).rows,
  };
  if (!settings || !map) return undefined;

  const { boundary, boundaryAnnexes, paths, areas } = map;
  return {
    ...rest,
    info: { ...settings, boundary, boundaryAnnexes, paths, areas },
    mapPoints: describePlaces(map.places, rest),
  };
}
