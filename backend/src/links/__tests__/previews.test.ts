import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { startTestServer, type TestServer } from "../../__tests__/support/test-server";
import { picture, writeParkFolder } from "../../publishing/__tests__/support/park-folder-fixture";
import { publishFolder } from "../../publishing/publish-folder";

const PUBLIC_URL = "https://park.example";
const SPECIES_COLUMNS = "id,commonName,scientificName,group,description,habitat,diet,conservationStatus,images";
const LION = "lion,African lion,Panthera leo,mammal,Sleeps all day.,Savanna,Meat,VU,lion.png";
const AWKWARD = `gecko,"Gecko ""</title><b>"" $& co",Gekko,reptile,${"Sticks to glass. ".repeat(30)},Walls,Flies,LC,`;

let server: TestServer;

const writePark = async (species: string[], lionColor: string) =>
  writeParkFolder({
    "species.csv": [SPECIES_COLUMNS, ...species].join("\n"),
    "shows.csv": "id,title,description,durationMin,mapPointId\nbirds,Birds in flight,Duck!,20,stage",
    "attractions.csv": "id,name,description,accessibility,mapPointId\ntrain,Little train,All aboard.,Level,stage",
    "events.csv": "id,title,description,startDate,endDate\nlights,Zoo lights,After dark.,2027-12-01,2027-12-05",
    "images/lion.png": await picture(400, 300, lionColor).png().toBuffer(),
  });

async function openPage(url: string) {
  const { statusCode, body } = await server.app.inject({ url, headers: { host: "elsewhere.example" } });
  const tags = [...body.matchAll(/<meta property="og:([\w:]+)" content="([^"]*)"/g)].map((tag) => tag.slice(1));
  return { statusCode, body, tags: Object.fromEntries(tags) };
}

async function openPicture(pageUrl: string) {
  const { tags } = await openPage(pageUrl);
  const { rawPayload } = await server.app.inject(tags.image.replace(PUBLIC_URL, ""));
  const { width, height, format } = await sharp(rawPayload).metadata();
  const [red, , blue] = await sharp(rawPayload).raw().toBuffer();
  return { url: tags.image, width, height, format, red, blue };
}

beforeAll(async () => {
  server = await startTestServer({
    park: await writePark([LION, AWKWARD], "#f00"),
    publicUrl: PUBLIC_URL,
    webBuildDir: writeParkFolder({ "index.html": "<title>App</title><noscript></noscript><script src=app.js>" }),
  });
});

afterAll(() => server.stop());

describe("a link's preview", () => {
  it.each([
    ["/animals/lion", "African lion", "Sleeps all day."],
    ["/shows/birds", "Birds in flight", "Duck!"],
    ["/attractions/train", "Little train", "All aboard."],
    ["/events/lights", "Zoo lights", "After dark."],
  ])("gives %s its own title, description and picture, on the public address", async (path, title, description) => {
    const { statusCode, body, tags } = await openPage(`${path}?from=chat`);

    expect(statusCode).toBe(200);
    expect(tags).toMatchObject({ title, description, url: PUBLIC_URL + path, site_name: "Test Park" });
    expect(tags.image).toContain(`${PUBLIC_URL}${path}/preview.jpg`);
    expect(body).toContain(`<title>${title} · Test Park</title>`);
    expect(body).toContain("<script src=app.js>");
    expect(await openPicture(path)).toMatchObject({ width: 1200, height: 630, format: "jpeg" });
  });

  it("keeps the park's words as text, and shortens them", async () => {
    const { body, tags } = await openPage("/animals/gecko");

    expect(tags.title).toBe("Gecko &quot;&lt;/title&gt;&lt;b&gt;&quot; $&amp; co");
    expect(body).not.toContain("<b>");
    expect(tags.description).toMatch(/^.{180,200}…$/);
    expect(await openPicture("/animals/gecko")).toMatchObject({ width: 1200, height: 630 });
  });

  it("names the park on the app's other addresses", async () => {
    expect((await openPage("/booth")).tags).toMatchObject({ title: "Test Park", url: `${PUBLIC_URL}/booth` });
    expect((await openPage("/shared")).tags.title).toBe("For our day at Test Park");
    expect(await openPicture("/")).toMatchObject({ width: 1200, height: 630 });
  });

  it("draws a picture once, however many ask and whatever they add to its address", async () => {
    await publishFolder(server.context, await writePark([LION, AWKWARD], "#0f0"));
    const readPhoto = vi.spyOn(server.context.content, "image");

    await Promise.all([1, 2, 3].map((version) => server.app.inject(`/animals/lion/preview.jpg?v=${version}`)));

    expect(readPhoto).toHaveBeenCalledOnce();
  });

  it("follows a publish: a new photo gets a new address, and a removed item a friendly page", async () => {
    const before = await openPicture("/animals/lion");
    await publishFolder(server.context, await writePark([LION], "#00f"));
    const after = await openPicture("/animals/lion");
    const removed = await openPage("/animals/gecko");

    expect(after.url).not.toBe(before.url);
    expect(after.blue - after.red).toBeGreaterThan(200);
    expect(removed.statusCode).toBe(404);
    expect(removed.body).toContain("<h1>This page has wandered off</h1>");
    expect(removed.body).toContain("<script src=app.js>");
    expect((await server.app.inject("/animals/gecko/preview.jpg")).json().code).toBe("not_found");
  });
});
