import { symlinkSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { imageKeyOf } from "../../../content/image-address";
import { SAMPLE_PARK_DIR } from "../../../package-paths";
import {
  at,
  BOUNDARY,
  feature,
  mapOf,
  picture,
  writeParkFolder,
  type ParkFiles,
} from "../../__tests__/support/park-folder-fixture";
import { readParkFolder } from "../read-park-folder";

const SPECIES = "id,commonName,group,conservationStatus,description,images,mapPointIds\n";
const TICKETS =
  'id,name,price,validFrom,validTo,active\nadult,"Café, tour; more",30.00,,2027-12-31,true\nchild,Child,15,,,false\n';

async function read(files: ParkFiles) {
  const saved = new Map<string, Buffer>();
  const destination = { findMissing: async (keys) => keys, save: async (key, bytes) => saved.set(key, bytes) };
  const result = await readParkFolder(writeParkFolder(files), destination);
  return { ...result, bytesOf: (url: string) => saved.get(imageKeyOf(url)) };
}

const problemsIn = (files: ParkFiles) =>
  read(files).then(
    () => "",
    (error) => error.message,
  );

it("accepts the sample park without a remark", async () => {
  const { source, warnings } = await readParkFolder(SAMPLE_PARK_DIR, {
    findMissing: async () => [],
    save: async () => {},
  });
  expect(warnings).toEqual([]);
  expect(source.ticketTypes[0]).toMatchObject({ id: "adult", priceMinor: 3000 });
});

it("needs only park.yaml and map.geojson", async () => {
  const { source } = await read({});
  expect(source).toMatchObject({ info: { name: "Test Park" }, species: [], about: { body: "", imageUrls: [] } });
});

it("lends a place the text and picture of the species that lives there", async () => {
  const { source } = await read({
    "species.csv": `${SPECIES}lion,Lion,Mammals,vulnerable,Roars.,Big Cat.jpg,lion-rock`,
    "images/Big Cat.jpg": await picture(40, 30).jpeg().toBuffer(),
  });
  expect(source.mapPoints.find(({ id }) => id === "lion-rock")).toMatchObject({
    speciesId: "lion",
    description: "Roars.",
    imageUrl: expect.stringMatching(/^\/content\/images\/big-cat\.\w+\.jpeg$/),
  });
});

it("gives a show its stage, and is strict about changes to the timetable", async () => {
  const files = {
    "shows.csv": "id,title,durationMin,mapPointId\nbirds,Birds,20,stage",
    "timetable.csv": "id,title,type,start,end,weekdays,showId\nam,Birds,show,11:00,11:20,Sun,birds",
  };
  const withChanges = (rows: string) => ({ ...files, "changes.csv": `timetableId,date,cancelled,end\n${rows}` });

  const { source, warnings } = await read(withChanges("am,2027-06-21,true,"));
  expect(source.timetable[0].mapPointId).toBe("stage");
  expect(warnings.join()).toContain('"2027-06-21" is not a day on which am runs');
  expect(await problemsIn(withChanges("am,2027-06-20,,"))).toContain("cancelled is empty, and there is no new time");
  expect(await problemsIn(withChanges("am,2027-06-20,,10:00"))).toContain("is not after start, 11:00");
  expect(await problemsIn(withChanges("am,06-20,true,\nam,06-20,false,"))).toMatch(/line 3, date: .* two changes/);
});

describe("a table as people save it", () => {
  const semicolons =
    'id;name;price;validFrom;validTo;active\nadult;"Café, tour; more";30,00;;31.12.2027;TRUE\nchild;Child;15;;;FALSE';
  it.each([
    ["with a byte order mark and CRLF", `\uFEFF${TICKETS.replaceAll("\n", "\r\n")}`],
    ["with semicolons", semicolons],
    ["with Excel's separator hint", `sep=;\n${semicolons}`],
    ["with a title above it", `Prices, "final"\n\n${semicolons}`],
    ["as UTF-16", Buffer.from(`\uFEFF${TICKETS}`, "utf16le")],
    ["with blank rows and columns", `\n${TICKETS.replaceAll("\n", ",,\n,,,,,,,\n")}`],
    ["with headings in words", TICKETS.replace(/.*/, "ID, Name ,Price,Valid From,valid_to,ACTIVE")],
    ["with a column of notes", TICKETS.replace("active", "active,#notes").replace("true", "true,ask Finance")],
  ])("reads the same %s", async (_, csv) => {
    const { source } = await read({ "tickets.csv": csv });
    expect(source.ticketTypes).toMatchObject([
      { id: "adult", name: "Café, tour; more", priceMinor: 3000, validTo: "2027-12-31", active: true, order: 0 },
      { id: "child", priceMinor: 1500, active: false, order: 1 },
    ]);
  });
});

describe("problems", () => {
  it("are all reported together, each with its place, value and fix", async () => {
    const report = await problemsIn({
      "park.yaml": "name: Test Park\ntimeZone: EST\nsocialLinks:\n  - network: X\n    url: javascript:alert(1)\n",
      "species.csv": `${SPECIES}lion,Lion,cat,VU,"Two\nlines",,lion-rok\n\nlion,,mammal,VU,,lion.jpg,\n`,
      "shows.csv": "id,title,durationMin,mapPointId\nbirds,Birds,long,stage\n",
      "timetable.csv": "id,title,type,start,end,showId\nbirds,Birds,show,14:00,13:00,birds\n",
    });
    expect(report).toMatchInlineSnapshot(`
      "park.yaml, line 2, timeZone: "EST" is not a time zone. Use a name such as America/New_York, America/Chicago or America/Los_Angeles.
      park.yaml, line 5, socialLinks.url: "javascript:alert(1)" is not a web address. Write it in full, starting with https://.
      shows.csv, line 2, durationMin: "long" is not a number of minutes. Write a whole number from 1 to 1440.
      species.csv, line 2, group: "cat" is not one of the choices. Use one of: mammal, reptile, bird, other.
      species.csv, line 2, mapPointIds: "lion-rok" is not an id in map.geojson. Did you mean "lion-rock"?
      species.csv, line 5, id: "lion" is also the id on line 2. Give each row its own id.
      species.csv, line 5, commonName is empty. Fill it in.
      species.csv, line 5, images: "lion.jpg" is not a file in the images folder. Put the picture there, and write its name.
      timetable.csv, line 2, end: "13:00" is not after start, 14:00. Correct one of them.

      9 problems found. Nothing was published."
    `);
  });

  const mapWith = (...tags: object[]) =>
    JSON.stringify(mapOf(BOUNDARY, ...tags.map((t) => feature("Point", at(5, 5), t))), null, 1);
  it.each<[string, string | Buffer | undefined, RegExp]>([
    ["park.yaml", "name: *Park", /line 1 starts its text with \*/],
    ["park.yaml", "name: A\naddress: Lot #4", /line 2 would lose everything after its #/],
    ["park.yaml", undefined, /park.yaml cannot be read/],
    ["park.yaml", "name: A: B\n", /line 1 is not valid YAML/],
    ["park.yaml", "name: A\ntimezone: UTC", /line 2: "timezone" .* Rename it to "timeZone"/],
    ["park.yaml", "name: A\ntimeZone: UTC\nnotice: Closed", /line 3, notice: "Closed" needs "text:"/],
    ["map.geojson", '{\n"features": [\n{} {}]}', /line 3 is not valid JSON/],
    ["map.geojson", '{"elements": []}', /is not a GeoJSON FeatureCollection/],
    ["map.geojson", JSON.stringify(mapOf()), /has no boundary, paths or places/],
    ["map.geojson", mapWith({ category: "loo" }), /line \d+, feature 2 category: "loo" is not a category/],
    [
      "map.geojson",
      mapWith({ id: "a", category: "food" }, { id: "a", category: "food" }),
      /feature 3 id: "a" is the id of/,
    ],
    ["map.geojson", mapWith({ id: "a", category: "animal", seenFrom: "bus" }), /seenFrom: "bus" is not an id/],
    ["map.geojson", mapWith({ id: "a", category: "animal", seenFrom: "a" }), /is itself seen from a place/],
    ["Tickets.csv", TICKETS, /Save it as "tickets.csv"/],
    ["tickets.xlsx", "", /Save it as "tickets.csv"/],
    ["tickets.csv", "", /has no row of column names/],
    ["tickets.csv", Buffer.from(TICKETS, "latin1"), /line 2 .* Save it again as "CSV UTF-8"/],
    ["tickets.csv", "adult,Adult,30", /has no row of column names. Start it with: id,name,price/],
    ["tickets.csv", TICKETS.replace("validTo", "until"), /"until" is not a column .* one of: validTo/],
    ["tickets.csv", "id,name\na,A", /has no "price" column/],
    ["tickets.csv", "id,name,price\na,A,19,99", /line 2: "99" is under no column name/],
    ["tickets.csv", 'id,name,price\na,A,1\nb,"B,2\n', /line 3 has a quotation mark out of place/],
    ["tickets.csv", `id,name,price\n${"a,A,1\n".repeat(10_001)}`, /has over 10000 rows/],
    ["tickets.csv", `id,name,price\n${"a,A,1\n".repeat(500)}`, /tickets.csv has 399 more/],
    ["hours.csv", "from,to,openTime,closeTime\n,,09:00,", /closeTime is empty, but openTime is not/],
    ["hours.csv", "from,to,openTime,closeTime\n06-01,2027-08-31,,", /Give both a year, or neither/],
    ["hours.csv", "from,to,openTime,closeTime\n2027-09-01,2027-08-31,,", /is before from/],
    ["changes.csv", "timetableId,date,cancelled\nowls,2027-06-20,true", /"owls" is not an id in timetable.csv/],
    ["events.csv", "id,title,startDate,ticketTypeIds\na,A,2027-06-20,vip", /"vip" is not an id in tickets.csv/],
    ["guide/01-food.md", "No heading", /01-food.md, line 1 has no title/],
    ["guide/food.docx", "", /is not named as a guide page/],
    ["about.md", "Hi\n\n![](https://example.org/a.jpg)", /about.md, line 3: .* is not a file in the images folder/],
  ])("in %s are named (%#)", async (file, content, message) => {
    expect(await problemsIn({ [file]: content })).toMatch(message);
  });
});

describe("pages", () => {
  it("become safe HTML, with About's pictures as its gallery", async () => {
    const { source } = await read({
      "images/a b.png": await picture(8, 8).png().toBuffer(),
      "about.md": "Our **story**\n\n![Barn](images/a%20b.png)",
      "guide/02-park rules.md":
        '# Rules & tips\n\n<script>x()</script>\n\n[Tap](javascript:x()) <img src="a b.png" onerror="x()">',
    });
    const [url] = source.about.imageUrls;
    expect(source.about.body).toBe("<p>Our <strong>story</strong></p>");
    expect(source.guide).toEqual([
      { id: "park rules", order: 2, title: "Rules & tips", body: `<p><a>Tap</a> <img src="${url}" alt="" /></p>` },
    ]);
  });
});

describe("pictures", () => {
  const withPhoto = (name: string, bytes?: Buffer) => ({
    "species.csv": `${SPECIES}lion,Lion,mammal,VU,,${name},`,
    "images/lion.jpg": bytes ?? "",
  });
  const publishedPhoto = async (bytes: Buffer) => {
    const { source, bytesOf } = await read(withPhoto("lion.jpg", bytes));
    return bytesOf(source.species[0].imageUrls[0]);
  };

  it("are turned upright, sized for a phone and stripped of where they were taken", async () => {
    const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
    const original = await picture(2000, 1000).withExif(gps).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height, exif, format } = await sharp(await publishedPhoto(original)).metadata();
    expect({ width, height, exif, format }).toEqual({ width: 640, height: 1280, exif: undefined, format: "webp" });
  });

  it("are left as they are when they already suit a phone, unless they carry metadata", async () => {
    const plain = await picture(80, 60).jpeg().toBuffer();
    const signed = await picture(80, 60)
      .withExif({ IFD0: { Artist: "A keeper" } })
      .jpeg()
      .toBuffer();
    expect(await publishedPhoto(plain)).toEqual(plain);
    expect((await publishedPhoto(signed)).includes("A keeper")).toBe(false);
  });

  it("stay transparent PNGs in the booth, where an opaque frame is refused", async () => {
    const frames = { "frames.csv": "id,name,image\nf,Frame,f.png" };
    const { source, bytesOf } = await read({
      ...frames,
      "images/f.png": await picture(4096, 64, "#0000", 4).png().toBuffer(),
    });
    const [{ overlayUrl, width, height }] = source.boothFrames;
    expect([width, height]).toEqual([2048, 32]);
    expect(await sharp(bytesOf(overlayUrl)).metadata()).toMatchObject({ format: "png", hasAlpha: true, width, height });
    expect(await problemsIn({ ...frames, "images/f.png": await picture(8, 8).png().toBuffer() })).toMatch(
      /hide the whole photo/,
    );
  });

  it("are refused when cut short, or when they are drawings that could hold scripts", async () => {
    const whole = await picture(600, 600).jpeg().toBuffer();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
    expect(await problemsIn(withPhoto("lion.jpg", whole.subarray(0, whole.length / 2)))).toMatch(/is damaged/);
    expect(await problemsIn(withPhoto("lion.jpg", svg))).toMatch(/not a kind of picture/);
  });

  it("cannot come from outside the folder", async () => {
    const outside = join(writeParkFolder({ "secret.png": await picture(8, 8).png().toBuffer() }), "secret.png");
    expect(await problemsIn(withPhoto(outside))).toMatch(/is not a file in the images folder/);
    expect(await problemsIn(withPhoto("../park.yaml"))).toMatch(/is not a file in the images folder/);

    const folder = writeParkFolder(withPhoto("link.png"));
    symlinkSync(outside, join(folder, "images/link.png"));
    await expect(readParkFolder(folder)).rejects.toThrow(/is a link to a file outside the park folder/);
  });
});
