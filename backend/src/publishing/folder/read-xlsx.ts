import { unzipSync } from "fflate";
import moment from "moment";
import readWorkbook from "read-excel-file/node";
import { tidyText, UnusableFile, type ParkFolder } from "./park-folder";
import type { Sheet } from "./sheet";

const MAX_UNPACKED_MB = 30;
/** A time of day is stored as a moment on the calendar's first day, which is in 1899 or 1904. */
const LAST_YEAR_OF_TIMES = 1904;
/** A spreadsheet shows this many digits. More would reveal rounding errors, as in 30 × 1.1. */
const SIGNIFICANT_DIGITS = 15;

/** A workbook's sheets, with each cell as it would be typed. Undefined once the reason has been reported. */
export function readXlsx(folder: ParkFolder, file: string): Promise<Sheet[] | undefined> {
  return folder.orReport(file, async () => {
    const sheets = await openWorkbook(await folder.readBytes(file));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) =>
        cells.some((cell) => cell !== null) ? { row: index + 1, cells: cells.map(asTyped) } : [],
      ),
    }));
  });
}

async function openWorkbook(bytes: Buffer) {
  try {
    if (unpackedBytesOfCells(bytes) <= MAX_UNPACKED_MB * 2 ** 20) return await readWorkbook(bytes);
  } catch {
    throw new UnusableFile("is damaged, has a password or is not an Excel workbook. Save it again as .xlsx.");
  }
  throw new UnusableFile(`holds over ${MAX_UNPACKED_MB} MB of cells. Remove the rows and sheets that are not needed.`);
}

/** Read from the archive's table of contents, since a small workbook can hold a million rows. */
function unpackedBytesOfCells(workbook: Buffer): number {
  let total = 0;
  unzipSync(workbook, {
    filter({ name, originalSize }) {
      if (name.endsWith(".xml")) total += originalSize;
      return false;
    },
  });
  return total;
}

function asTyped(cell: unknown): string {
  if (typeof cell === "number") return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
  if (!(cell instanceof Date)) return tidyText(String(cell ?? "")).trim();
  // Stored as a fraction of a day, 09:30 can come back a millisecond early.
  const instant = moment.utc(cell).add(30, "seconds");
  return instant.format(instant.year() <= LAST_YEAR_OF_TIMES ? "HH:mm" : "YYYY-MM-DD HH:mm").replace(" 00:00", "");
}
