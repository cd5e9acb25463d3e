import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import sharp from "sharp";

const at = (east: number, north: number) => [-117 + east / 100_000, 33.7 + north / 100_000];
const square = (east: number, north: number, size: number) => [
  [at(east, north), at(east + size, north), at(east + size, north + size), at(east, north + size), at(east, north)],
];
const feature = (type: string, coordinates: unknown, properties: object) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

const MAP = [
  feature("Polygon", square(0, 0, 300), { tourism: "zoo" }),
  feature("Polygon", square(20, 200, 40), { natural: "water" }),
  feature("Polygon", square(160, 20, 100), { zone: "yes", name: "Savanna" }),
  feature("LineString", [at(150, 0), at(150, 100), at(150, 250)], { highway: "footway" }),
  feature("LineString", [at(150, 100), at(100, 100)], { highway: "steps" }),
  feature("LineString", [at(155, 250), at(280, 280)], { highway: "service", safari: "yes" }),
  feature("Point", at(150, 0), { id: "gate", entrance: "main", name: "Main Gate" }),
  feature("Point", at(150, -40), { id: "lot-a", amenity: "parking", name: "Lot A" }),
  feature("Point", at(160, 60), { id: "lion-rock", attraction: "animal", name: "Lion Rock" }),
  feature("Point", at(100, 100), { id: "stage", amenity: "theatre", name: "Hill Stage" }),
  feature("Point", at(145, 150), { id: "cafe", amenity: "cafe", name: "Café Acacia" }),
  feature("Point", at(150, 250), { id: "drive", tourism: "attraction", name: "Safari Drive" }),
  feature("Point", at(270, 270), { id: "plain", attraction: "animal", name: "The Plain", seenFrom: "drive" }),
];

const SPECIES = `id,commonName,scientificName,group,description,habitat,diet,conservationStatus,facts,images,mapPointIds
lion,Lion,Panthera leo,mammal,The most sociable cat.,Savanna,Antelope,VU,It roars.|It naps.,lion.jpg,lion-rock
ostrich,Ostrich,Struthio camelus,bird,The largest bird.,Savanna,Plants,LC,,,plain`;

/** A small park that uses every file and every kind of row. Its timetable is sparse, to keep the fixture small. */
export const FIRST_EDITION: Record<string, string> = {
  "park.yaml": `name: Fixture Park
timeZone: America/Los_Angeles
address: 1 Acacia Road, Riverside County, CA
phone: (951) 555-0142
attribution: A fictional map
notice: { text: The café closes early., until: 2027-06-30 }
socialLinks: [{ network: Instagram, url: "https://example.com/fixture-park" }]`,
  "map.geojson": JSON.stringify({ type: "FeatureCollection", features: MAP }),
  "hours.csv": "from,to,weekdays,openTime,closeTime\n06-01,08-31,,09:00,19:00\n2027-06-20,2027-06-20,,,",
  "timetable.csv": `id,title,type,start,end,weekdays,from,to,showId,mapPointId
owls,Owls in Flight,show,14:00,14:20,Sat,06-01,06-30,owls,
lunch,Lion Lunch,feeding,12:00,12:15,,2027-06-15,2027-06-17,,lion-rock`,
  "species.csv": `${SPECIES}\nemu,Emu,Dromaius novaehollandiae,bird,On loan.,Scrub,Seeds,LC,,,`,
  "attractions.csv": `id,name,description,openTime,closeTime,durationMin,accessibility,image,mapPointId
drive,Safari Drive,A ride across the plain.,09:30,16:00,40,Every truck has a ramp.,truck.webp,drive`,
  "shows.csv": "id,title,description,durationMin,image,mapPointId\nowls,Owls in Flight,Duck!,20,truck.webp,stage",
  "events.csv": `id,title,description,startDate,endDate,yearly,image,ticketTypeIds
nights,Safari Nights,The park after dark.,2026-07-10,2026-07-12,true,lion.jpg,night
cubs,Meet the Cubs,One day only.,2027-08-01,,,,`,
  "tickets.csv": `id,name,price,validFrom,validTo,active,description
adult,Adult,30.00,,,,Ages 13 and over
child,Child,15.00,,,,
infant,Infant,0,,,,
night,Night safari,45.50,2027-07-10,2027-07-12,,
retired,Old pass,10.00,,,false,`,
  "frames.csv": "id,name,image,stickers\nsafari,On safari,frame.png,hat.png",
  "guide/01-rules.md": "# Rules\n\n- **Do not** feed the animals.\n- Ask at [the gate](https://example.com/gate).",
  "about.md": "![A lion](images/lion.jpg)\n\n## Our founders\n\nThey began with one owl.",
};

/** Adds, alters and removes rows, so that the stored versions hold each kind of change. */
export const SECOND_EDITION: Record<string, string> = {
  ...FIRST_EDITION,
  "species.csv": `${SPECIES.replace("It naps.", "It naps a lot.")}\nboa,Boa,Boa constrictor,reptile,,,,LC,,,`,
  "changes.csv": "timetableId,date,cancelled,start,end\nlunch,2027-06-16,true,,\nowls,06-19,,15:00,",
  "about.md": "![A lion](images/lion.jpg)\n\n## Our founders\n\nThey began with two owls.",
};

const PICTURES = { "lion.jpg": "#c80", "truck.webp": "#484", "frame.png": "#0008", "hat.png": "#f808" };

export async function writePark(folder: string, edition: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(edition)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), text);
  }
  await mkdir(join(folder, "images"), { recursive: true });
  for (const [name, background] of Object.entries(PICTURES)) {
    await sharp({ create: { width: 16, height: 16, channels: 4, background } }).toFile(join(folder, "images", name));
  }
}
