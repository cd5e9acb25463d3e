import { zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { problemsIn, read } from "../../__tests__/support/read-fixture";

const TICKETS =
  'id,name,price,validFrom,validTo,active\nadult,"Niño’s café, tour; more",33.00,,2027-12-01,true\nchild,Child,15,,,false\n';
const SEMICOLONS =
  'id;name;price;validFrom;validTo;active\nadult;"Niño’s café, tour; more";33,00;;12/1/2027;TRUE\nchild;Child;15;;;FALSE';
const TABS = SEMICOLONS.replace(/;(?! )/g, "\t");

const workbook = (sheets: Record<string, unknown[][]>) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const dateCell = (iso: string, format: string) => ({ type: Date, value: new Date(iso), format });

const PRICE_SHEET = [
  ["Prices for 2027"],
  [],
  ["ID", "Name", "Price", "Valid To", "Active"],
  ["adult", "Niño’s café, tour; more", { value: 30 * 1.1, format: "$0.00" }, dateCell("2027-12-01", "m/d/yy"), true],
  ["child", "Child", 15, null, false],
];
const OLD_PRICE_SHEET = [
  ["id", "name", "price"],
  ["adult", "Adult", 1],
];

describe("a table as people save it", async () => {
  it.each([
    ["with a byte order mark and CRLF", { "tickets.csv": `\uFEFF${TICKETS.replaceAll("\n", "\r\n")}` }],
    ["with CR", { "tickets.csv": TICKETS.replaceAll("\n", "\r") }],
    ["as Excel's CSV on Windows", { "Tickets.CSV": Buffer.from(TICKETS.replace("’", "\x92"), "latin1") }],
    ["as Excel's Unicode Text", { "tickets.txt": Buffer.from(`\uFEFF${TABS}`, "utf16le") }],
    ["with semicolons", { "tickets.csv": SEMICOLONS }],
    ["with Excel's separator hint", { "tickets.csv": `sep=;\n${SEMICOLONS}` }],
    ["with a title above it", { "tickets.csv": `Price, "final"\n\n${SEMICOLONS}` }],
    ["with blank rows and columns", { "tickets.csv": `\n${TICKETS.replaceAll("\n", ",,\n,,,,,,,\n")}` }],
    ["with headings in words", { "tickets.csv": TICKETS.replace(/.*/, "ID, Name ,Price,Valid From,valid_to,ACTIVE") }],
    ["with notes of its own", { "tickets.csv": `${TICKETS.replace("active", "active,Notes,#name")},,,,,,ask Finance` }],
    ["as a workbook that is still open", { "tickets.xlsx": await workbook({ A: PRICE_SHEET }), "~$tickets.xlsx": "" }],
    ["after a sheet of remarks", { "tickets.xlsx": await workbook({ "Read me": [["Name"]], Sheet2: PRICE_SHEET }) }],
    ["beside last year's sheet", { "tickets.xlsx": await workbook({ 2026: OLD_PRICE_SHEET, Tickets: PRICE_SHEET }) }],
  ])("reads the same %s", async (_, files) => {
    expect((await read(files)).source.ticketTypes).toMatchObject([
      { id: "adult", name: "Niño’s café, tour; more", priceMinor: 3300, validTo: "2027-12-01", active: true, order: 0 },
      { id: "child", priceMinor: 1500, active: false, order: 1 },
    ]);
  });

  it("keeps the one accent in a long page of UTF-8", async () => {
    const prose = `${"The lions are in the shade of the trees in the morning. ".repeat(40)}Café`;
    expect((await read({ "about.md": prose })).source.about.body).toBe(`<p>${prose}</p>`);
  });

  it("reads a workbook's times to the minute", async () => {
    const at = (time: string) => dateCell(`1899-12-30T${time}Z`, "h:mm AM/PM");
    const hours = [
      ["Open time", "Close time"],
      [at("09:29:59.999"), at("17:10:00")],
    ];
    const { source } = await read({ "hours.xlsx": await workbook({ Hours: hours }) });
    expect(source.hours).toMatchObject([{ openTime: "09:30", closeTime: "17:10" }]);
  });
});

describe("a table that cannot be used", async () => {
  const rows = (count: number) => `id,name,price\n${"a,A,1\n".repeat(count)}`;
  it.each([
    [{ "tickets.csv": TICKETS, "tickets.xlsx": "" }, /tickets.csv and tickets.xlsx are the same table/],
    [{ "tickets.ods": "" }, /Save it as "tickets.csv"/],
    [{ "Copy of tickets (2).csv": TICKETS }, /Save it as "tickets.csv"/],
    [{ "tikets.csv": TICKETS }, /Rename it to "tickets.csv"/],
    [{ "tickets.xlsx": TICKETS }, /is not an Excel workbook/],
    [{ "tickets.csv": await workbook({ A: PRICE_SHEET }) }, /is not plain text/],
    [{ "tickets.xlsx": await workbook({ A: PRICE_SHEET, B: OLD_PRICE_SHEET }) }, /sheets "A" and "B". Name the one/],
    [{ "tickets.xlsx": await workbook({ A: [...PRICE_SHEET, [], ["x", "X", 1.005]] }) }, /row 7, price: "1.005"/],
    [{ "tickets.xlsx": Buffer.from(zipSync({ "a.xml": new Uint8Array(2 ** 25) }, { level: 1 })) }, /over 30 MB/],
    [{ "tickets.csv": "" }, /has no row of column names/],
    [{ "tickets.csv": "adult,Adult,30" }, /has no row of column names. Start it with: id,name,price/],
    [{ "tickets.csv": TICKETS.replace("validTo", "valdTo") }, /"valdTo" is not a column .* Rename it to "validTo"/],
    [{ "tickets.csv": "id,name\na,A" }, /has no "price" column/],
    [{ "tickets.csv": "id,name,price\na,A,19,99" }, /row 2: "99" is under no column name/],
    [{ "tickets.csv": 'id,name,price\na,A,1\nb,"B,2\n' }, /line 3 has a quotation mark out of place/],
    [{ "tickets.csv": rows(10_001) }, /has over 10000 rows/],
    [{ "tickets.csv": `id,name,price${",x".repeat(198)}` }, /row 1 has over 200 columns/],
    [{ "tickets.csv": rows(500) }, /tickets.csv has 399 more/],
  ])("is named with its cause (%#)", async (files, message) => {
    expect(await problemsIn(files)).toMatch(message);
  });
});
