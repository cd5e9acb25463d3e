import { PassThrough } from "node:stream";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { ordersApi } from "../../__tests__/support/purchases";
import { runCommand } from "../../__tests__/support/run-command";
import { startTestServer, TEST_NOW, type TestServer } from "../../__tests__/support/test-server";
import { startContentService } from "../../content/content-service";
import { publications } from "../publication-tables";
import { publishFolder } from "../publish-folder";
import { picture, writeParkFolder, type ParkFiles } from "./support/park-folder-fixture";

const HOURS = "from,to,openTime,closeTime\n,,09:00,17:00\n";
const SPECIES = "id,commonName,group,conservationStatus,images\nlion,Lion,mammal,VU,lion.png\n";
const TICKETS = "id,name,price\nadult,Adult,30\nchild,Child,15\n";
const PARK: ParkFiles = {
  "hours.csv": HOURS,
  "timetable.csv": "id,title,type,start,end\nowls,Owls,talk,14:00,14:20",
  "species.csv": `${SPECIES}emu,Emu,bird,LC,`,
  "tickets.csv": TICKETS,
  "images/lion.png": await picture(16, 16).png().toBuffer(),
};
const CANCELLATION = { "changes.csv": "timetableId,date,cancelled\nowls,2027-06-20,true" };

let server: TestServer;

const publish = (files: ParkFiles, ...options: string[]) =>
  runCommand(["publish", writeParkFolder({ ...PARK, ...files }), "--server", server.url, ...options], { USER: "sam" });
const content = () => server.context.content.current();

/** Puts a person at the terminal, who types what `answer` returns once the question is asked. */
function whenAsked(answer: () => Promise<string> | string): void {
  const stdin = Object.assign(new PassThrough(), { isTTY: true });
  vi.spyOn(process, "stdin", "get").mockReturnValue(stdin);
  vi.spyOn(process.stderr, "write").mockImplementation((text) => {
    if (String(text).includes("Type yes")) void Promise.resolve(answer()).then((typed) => stdin.end(typed));
    return true;
  });
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.setNow(TEST_NOW);
  await publish({}, "--yes");
  await server.db.delete(publications);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

it("shows what is added and changed, uploads only the new picture, and needs no answer", async () => {
  const { stdout, exitCode } = await publish({
    ...CANCELLATION,
    "hours.csv": `${HOURS}2027-07-01,2027-07-31,09:00,19:00\n2027-12-25,2027-12-25,,`,
    "tickets.csv": TICKETS.replace("30", "32.50"),
    "species.csv": `${SPECIES}emu,Emu,bird,LC,emu.png`,
    "images/emu.png": await picture(16, 16, "#345").png().toBuffer(),
  });
  expect(exitCode).toBe(0);
  expect(stdout.replace(/version \S+/, "version V:")).toMatchInlineSnapshot(`
    "Will be added:
      cancellation "Owls at 14:00 on 2027-06-20"

    Will be changed:
      opening on 31 days between Jul 1, 2027 and Jul 31, 2027: hours from "9:00 AM–5:00 PM" to "9:00 AM–7:00 PM"
      opening on Dec 25, 2027: hours from "9:00 AM–5:00 PM" to "closed"
      ticket type "Adult": price from "$30.00" to "$32.50"
      species "Emu": images

    Uploading new pictures: 1 of 1
    Published Test Park as version V: 3 places, 1 path, 2 species, 0 attractions, 0 shows, 1 timetable row, 0 events, 2 ticket types, 0 guide pages, 0 booth frames.
    "
  `);
});

it("removes nothing until it is told yes", async () => {
  const withoutEmu = { "species.csv": SPECIES };
  expect(await publish(withoutEmu)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Will be removed:\n  species "Emu"'),
    stderr: expect.stringMatching(/This removes 1 item.\nNothing was published.* add --yes/),
  });
  for (const typed of ["\n", "no\n", ""]) {
    whenAsked(() => typed);
    expect(await publish(withoutEmu)).toMatchObject({ exitCode: 1, stderr: "Nothing was published.\n" });
  }
  expect(content().species).toHaveLength(2);

  whenAsked(() => "Yes\n");
  expect(await publish(withoutEmu)).toMatchObject({ exitCode: 0 });
  expect(content().species).toHaveLength(1);
});

it("asks before closing a day that has tickets sold, and only such a day", async () => {
  await ordersApi(server.app).buy({ visitDate: "2027-06-18" });
  await ordersApi(server.app).buy({ visitDate: "2027-06-19", paymentToken: "decline" });

  expect(await publish({ "hours.csv": `${HOURS}2027-06-19,2027-06-19,,` })).toMatchObject({ exitCode: 0 });
  const bothDays = { "hours.csv": `${HOURS}2027-06-18,2027-06-19,,` };
  expect(await publish(bothDays)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining("Jun 18, 2027: 1 order"),
    stderr: expect.stringContaining("This closes 1 day with tickets sold."),
  });
  expect(await publish(bothDays, "--yes")).toMatchObject({ exitCode: 0 });
  expect(content().parkInfo.openDays[3]).toMatchObject({ date: "2027-06-18", open: false });
});

it("shows a change of capacity alone, and gives it to every server but to no phone", async () => {
  const other = await startContentService(server.context);
  const since = other.answers().syncedAt;
  const { stdout } = await publish({
    "hours.csv": "from,to,openTime,closeTime,capacity\n,,09:00,17:00,\n2027-07-04,2027-07-04,09:00,17:00,900",
    "tickets.csv": "id,name,price,capacity\nadult,Adult,30,\nchild,Child,15,40",
  });
  await other.refresh();
  await other.stop();

  expect(stdout).toContain('opening on Jul 4, 2027: capacity from "unlimited" to "900"');
  expect(stdout).toContain('ticket type "Child": capacity from "unlimited" to "40"\n\nPublished');
  expect(other.offer().capacities).toEqual({ days: { "2027-07-04": 900 }, ticketTypes: { child: 40 } });
  expect(JSON.stringify(other.offer().ticketTypes)).not.toContain("capacity");
  expect((await server.app.inject("/content/sync")).body).not.toContain("capacit");
  expect((await server.app.inject(`/content/sync?since=${since}`)).json()).toMatchObject({
    ticketTypes: [],
    parkInfo: null,
  });
});

it("says that a capacity below what is sold voids nothing, once, and needs no answer", async () => {
  const lines = [
    { ticketTypeId: "adult", qty: 2 },
    { ticketTypeId: "child", qty: 3 },
  ];
  await ordersApi(server.app).buy({ visitDate: "2027-08-02", lines, expectedTotalMinor: 10_500 });
  const lowered = {
    "hours.csv": "from,to,openTime,closeTime,capacity\n,,09:00,17:00,4",
    "tickets.csv": "id,name,price,capacity\nadult,Adult,30,2\nchild,Child,15,2",
  };

  const { stdout, exitCode } = await publish(lowered);
  expect(exitCode).toBe(0);
  expect(stdout).toContain(
    'sold tickets stay valid:\n  Aug 2, 2027: 5 sold, capacity 4\n  Aug 2, 2027, "Child": 3 sold, capacity 2\n\n',
  );
  expect((await publish({ ...lowered, ...CANCELLATION })).stdout).not.toContain("Lowering");
});

it("says whose work an old copy would undo, even in a row that it edits itself, for 90 days", async () => {
  await publish({ ...CANCELLATION, "tickets.csv": TICKETS.replace("30", "35") });
  const oldCopy = { "tickets.csv": TICKETS.replace("Adult", "Grown-up").replace("15", "16") };

  const { stdout, stderr } = await publish(oldCopy);
  expect(stdout.slice(stdout.indexOf("Is this"))).toMatchInlineSnapshot(`
    "Is this an old copy? It would UNDO what "sam" published on Jun 15, 2027, 10:00 AM:
      change back ticket type "Grown-up": price from "$35.00" to "$30.00"
      remove cancellation "Owls at 14:00 on 2027-06-20"

    "
  `);
  expect(stderr).toContain("This removes 1 item and undoes an earlier publish.");
  expect(content().ticketTypes[0].priceMinor).toBe(3500);

  server.setNow("2027-09-14T17:00:00Z");
  expect(await publish(oldCopy)).toMatchObject({ exitCode: 0, stdout: expect.not.stringContaining("UNDO") });
});

describe("while the question waits", () => {
  const colleague = (files: ParkFiles) => () => publishFolder(server.context, writeParkFolder({ ...PARK, ...files }));
  const midnight = () => server.setNow("2027-06-16T07:00:00Z");
  const rollForward = () => server.context.content.refresh();
  const newPaymentKey = async () => {
    const payment = { processor: "stripe", publishableKey: "pk_test_new" } as const;
    await (await startContentService({ ...server.context, payment })).stop();
  };

  async function removeEmuAfter(events: (() => unknown)[]) {
    const previewed = server.context.content.answers().syncedAt;
    let newest = previewed;
    whenAsked(async () => {
      for (const event of events) await event();
      await server.context.content.refresh();
      newest = server.context.content.answers().syncedAt;
      return "yes\n";
    });
    const result = await publish({ "species.csv": SPECIES });
    expect(newest).not.toBe(previewed);
    return result;
  }

  it.each([
    ["a colleague publishes", [colleague(CANCELLATION)]],
    ["a colleague publishes and then the day rolls forward", [colleague(CANCELLATION), midnight, rollForward]],
    ["the day rolls forward and then a colleague publishes", [midnight, rollForward, colleague(CANCELLATION)]],
  ])("applies nothing if %s", async (_name, events) => {
    expect((await removeEmuAfter(events)).stderr).toContain("The park changed after the preview");
    expect(content().species).toHaveLength(2);
  });

  it.each([
    ["the day rolls forward", [midnight, rollForward]],
    ["a server starts with a new payment key", [newPaymentKey]],
    ["the unchanged folder is published on a new day", [midnight, colleague({})]],
  ])("goes ahead if %s", async (_name, events) => {
    expect(await removeEmuAfter(events)).toMatchObject({ exitCode: 0, stderr: "" });
    expect(content().species).toHaveLength(1);
  });
});

it("applies nothing if a picture turns out to be cut short", async () => {
  const whole = await picture(600, 600).jpeg().toBuffer();
  const result = await publish({ ...CANCELLATION, "images/lion.png": whole.subarray(0, whole.length / 2) });
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("images/lion.png is damaged") });
  expect(content().schedule.filter(({ cancelled }) => cancelled)).toEqual([]);
});
