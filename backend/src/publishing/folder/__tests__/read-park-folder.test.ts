import { symlinkSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { SAMPLE_PARK_DIR } from "../../../package-paths";
import {
  at,
  BOUNDARY,
  feature,
  mapOf,
  picture,
  square,
  writeParkFolder,
} from "../../__tests__/support/park-folder-fixture";
import { problemsIn, read } from "../../__tests__/support/read-fixture";
import { readParkFolder } from "../read-park-folder";

const SPECIES = "id,commonName,group,conservationStatus,description,images,mapPointIds\n";

it("accepts the sample park without a remark", async () => {
  const { source, warnings } = await readParkFolder(SAMPLE_PARK_DIR);
  expect(warnings).toEqual([]);
  expect(source.ticketTypes[0]).toMatchObject({ id: "adult", priceMinor: 3000 });
});

it("needs only park.yaml and map.geojson", async () => {
  const { source, warnings } = await read({ "privacy.md": undefined, "terms.md": undefined });
  expect(warnings).toEqual([
    "Warning: privacy.md is missing. Both app stores require a privacy policy inside the app.",
    "Warning: terms.md is missing. Buyers should be able to read your terms before they pay.",
  ]);
  expect(source).toMatchObject({ info: { name: "Test Park" }, species: [], about: { body: "", imageUrls: [] } });
});

it("publishes a policy as safe text, and none that is empty or in another format", async () => {
  const { source, warnings } = await read({
    "privacy.md":
      "# Privacy\n\n![seal](https://example.org/seal.png)\n\n<script>alert(1)</script>\n\nWe keep **little**.",
    "terms.md": " \n",
    "terms.pdf": "%PDF",
  });
  expect(source.info.policies).toEqual({
    privacy: expect.stringMatching(/^<h1>Privacy<\/h1>\s*<p>We keep <strong>little<\/strong>.<\/p>$/),
  });
  expect(warnings.join()).toMatch(/seal.png" is left out.*terms.md is empty.*"terms.pdf" is not a file that we read/);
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
  expect(warnings.join()).toContain('row 2, date: "2027-06-21" is not a day on which am runs');
  expect(await problemsIn(withChanges("am,2027-06-20,,"))).toContain("cancelled is empty, and there is no new time");
  expect(await problemsIn(withChanges("am,2027-06-20,,10:00"))).toContain("is not after start, 11:00");
  expect(await problemsIn(withChanges("am,06-20,true,\nam,06-20,false,"))).toMatch(/row 3, date: .* two changes/);
});

it("warns of places that no path reaches, and of whatever happens while the park is closed", async () => {
  const { warnings } = await read({
    "map.geojson": JSON.stringify(
      mapOf(
        feature("Polygon", [square(0, 0, 600)], { tourism: "zoo" }),
        feature("LineString", [at(100, 0), at(100, 150)], { highway: "footway" }),
        feature("LineString", [at(200, 100), at(200, 150)], { highway: "footway" }),
        feature("Point", at(100, 0), { id: "gate", entrance: "main" }),
        feature("Point", at(205, 120), { id: "island", name: "Island", category: "animal" }),
        feature("Point", at(500, 500), { id: "far", name: "Far Field", category: "animal" }),
        feature("Point", at(550, 500), { id: "safari", category: "animal", seenFrom: "gate" }),
      ),
    ),
    "hours.csv": "from,to,weekdays,openTime,closeTime\n,,,9am,5pm\n,,Sat,9am,7pm\n7/4/2027,7/4/2027,,,",
    "timetable.csv": [
      "id,title,type,start,end,weekdays",
      "owls,Owls,talk,16:50,17:10,",
      "bats,Bats,talk,18:00,18:20,Sat",
    ].join("\n"),
    "changes.csv": "timetableId,date,start\nbats,6/19/2027,18:50",
    "attractions.csv": "id,name,openTime,closeTime,mapPointId\nboats,Boats,10am,6pm,gate\nzip,Zip,8am,4pm,gate",
    "events.csv": "id,title,startDate,endDate\nfourth,Fourth,7/4/2027,\nweek,Week,7/4/2027,7/10/2027",
  });
  expect(warnings).toMatchInlineSnapshot(`
    [
      "Warning: attractions.csv, row 3, id: "zip" has times that are outside opening hours on every day.",
      "Warning: changes.csv, row 2, date: "2027-06-19" moves bats outside opening hours: to 6:50–7:10 PM on Jun 19, 2027, when the park is open 9:00 AM–7:00 PM.",
      "Warning: events.csv, row 2, id: "fourth" is on Jul 4, 2027, when the park is closed.",
      "Warning: map.geojson, feature 5 (island): "Island" has no path that reaches it from the entrance. Join its path to the others, or give it a seenFrom.",
      "Warning: map.geojson, feature 6 (far): "Far Field" has no path that reaches it from the entrance. Join its path to the others, or give it a seenFrom.",
      "Warning: timetable.csv, row 2, id: "owls" is outside opening hours at 4:50–5:10 PM on Jun 15, 2027, when the park is open 9:00 AM–5:00 PM, and on 312 more of its days.",
    ]
  `);
});

it("warns when hours whose columns go by other names would close the park for good", async () => {
  const { warnings } = await read({ "hours.csv": "from,to,Gates,Shut\n1/1/2027,12/31/2028,9:00,17:00" });
  expect(warnings.join()).toMatch(
    /on no day of the coming year.*"Gates" .* We also read: weekdays, openTime, closeTime/,
  );
});

describe("problems", () => {
  it("are all reported together, each with its place, value and fix", async () => {
    const report = await problemsIn({
      "park.yaml": "name: Test Park\ntimeZone: EST\nsocialLinks:\n  - network: X\n    url: javascript:alert(1)\n",
      "species.csv": `${SPECIES}lion,Lion,cat,VU,"Two\nlines",,lion-rok\n\nlion,,mammal,VU,,lion.jpg,\n`,
      "shows.csv": "id,title,durationMin,mapPointId\nbirds,Birds,long,stage\n",
      "timetable.csv": "id,title,type,start,end,showId\nbirds,Birds,gig,14:00,13:00,birds\n",
    });
    expect(report).toMatchInlineSnapshot(`
      "park.yaml, line 2, timeZone: "EST" is not a time zone. Use a name such as America/New_York, America/Chicago or America/Los_Angeles.
      park.yaml, line 5, socialLinks.url: "javascript:alert(1)" is not a web address. Write it in full, starting with https://.
      shows.csv, row 2, durationMin: "long" is not a number of minutes. Write a whole number from 1 to 1440.
      species.csv, row 2, group: "cat" is not one of the choices. Use one of: mammal, reptile, bird, other.
      species.csv, row 2, mapPointIds: "lion-rok" is not an id in map.geojson. Did you mean "lion-rock"?
      species.csv, row 4, id: "lion" is also the id on row 2. Give each row its own id.
      species.csv, row 4, commonName is empty. Fill it in.
      species.csv, row 4, images: "lion.jpg" is not a file in the images folder. Put the picture there, and write its name.
      timetable.csv, row 2, type: "gig" is not one of the choices. Use one of: show, feeding, talk, other.
      timetable.csv, row 2, end: "13:00" is not after start, 14:00. Correct one of them.

      10 problems found. Nothing was published."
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
    ["hours.csv", "from,to,openTime,closeTime\n,,09:00,", /closeTime is empty, but openTime is not/],
    ["hours.csv", "from,to,openTime,closeTime\n06-01,2027-08-31,,", /Give both a year, or neither/],
    ["hours.csv", "from,to,openTime,closeTime\n2027-09-01,2027-08-31,,", /is before from/],
    ["hours.csv", "from,to,openTime,closeTime\nevery June 1,,,", /to is empty, but from is not/],
    ["changes.csv", "timetableId,date,cancelled\nowls,2027-06-20,true", /"owls" is not an id in timetable.csv/],
    ["events.csv", "id,title,startDate,ticketTypeIds\na,A,2027-06-20,vip", /"vip" is not an id in tickets.csv/],
    ["guide/01-food.md", "No heading", /01-food.md, line 1 has no title/],
    ["park.yaml", "#".repeat(50_001), /park.yaml is over 50000 characters/],
    ["map.geojson", JSON.stringify({ features: Array(50_001).fill({}) }), /has over 50000 features/],
    ["map.geojson", "[".repeat(100_000), /^map.geojson is nested too deeply. Simplify it.\n\n1 problem/],
    ["about.md", ">".repeat(40_000), /about.md is nested too deeply/],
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
    const webp = await picture(600, 600).webp().toBuffer();
    expect(await problemsIn(withPhoto("lion.jpg", webp.subarray(0, -8)))).toMatch(/is damaged/);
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
