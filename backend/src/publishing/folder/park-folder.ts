import { readdir, readFile, realpath, stat } from "node:fs/promises";
import { join, sep } from "node:path";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { chardet } from "jschardet";
import { OperatorError } from "../../operator-error";
import { Problems } from "./problems";

const MAX_FILE_MB = 25;
/** The most characters in park.yaml or in one Markdown page. */
export const MAX_PAGE_LENGTH = 50_000;
/** The encodings to expect from a US park when a file has no byte order mark. */
const ENCODINGS = { includeEncodings: ["utf-8", "windows-1252"], maxBytes: MAX_FILE_MB * 2 ** 20 };

/** No-break spaces come with text pasted from the web, and break Markdown and YAML where nobody can see them. */
export const tidyText = (text: string) => text.replace(/\r\n?/g, "\n").normalize().replaceAll("\u00A0", " ");

/** Why a file cannot be used, as the end of a sentence about it. */
export class UnusableFile extends Error {}

/** The only way to a park's files, so that nothing outside the folder can be published. */
export class ParkFolder {
  readonly problems = new Problems();

  private constructor(
    private readonly root: string,
    /** The files and folders at its top. */
    readonly names: string[],
  ) {}

  static async open(path: string): Promise<ParkFolder> {
    try {
      return new ParkFolder(await realpath(path), await visibleNames(path));
    } catch {
      throw new OperatorError(`Cannot open the folder ${path}. Name the folder that holds park.yaml.`);
    }
  }

  /** The paths of everything below a subfolder, with forward slashes. */
  async list(subfolder: string): Promise<string[]> {
    if (!this.names.includes(subfolder)) return [];
    return visibleNames(join(this.root, subfolder), true).catch(() => {
      this.problems.add({ file: subfolder }, "cannot be opened as a folder. Check that it is one.");
      return [];
    });
  }

  async readBytes(file: string): Promise<Buffer> {
    const unreadable = () => Promise.reject(new UnusableFile("cannot be read. Check that it is there and not locked."));
    const path = await realpath(join(this.root, file)).catch(unreadable);
    if (!path.startsWith(this.root + sep)) {
      throw new UnusableFile("is a link to a file outside the park folder. Copy that file in instead.");
    }
    const details = await stat(path);
    if (!details.isFile()) throw new UnusableFile("is not a file. Name a file instead.");
    if (details.size > MAX_FILE_MB * 2 ** 20) throw new UnusableFile(`is over ${MAX_FILE_MB} MB. Make it smaller.`);
    return readFile(path).catch(unreadable);
  }

  /** A file's text with "\n" line ends, or undefined once the reason has been reported. */
  readText(file: string, maxLength = Infinity): Promise<string | undefined> {
    return this.orReport(file, async () => {
      const bytes = await this.readBytes(file);
      const text = legacyHookDecode(bytes, chardet.detect(bytes, ENCODINGS).encoding ?? undefined);
      if (/[\uFFFD\0]/.test(text)) throw new UnusableFile("is not plain text, or is damaged. Save it again as UTF-8.");
      if (text.length > maxLength) throw new UnusableFile(`is over ${maxLength} characters. Shorten it.`);
      return tidyText(text);
    });
  }

  /** The result of `read`, or undefined once the reason why it cannot use the file has been reported. */
  async orReport<Result>(file: string, read: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      this.problems.add({ file }, reasonOf(error));
      return undefined;
    }
  }
}

export function reasonOf(error: unknown): string {
  if (error instanceof UnusableFile) return error.message;
  // The parsers are recursive, so deep nesting overflows the stack.
  if (error instanceof RangeError && error.message.includes("call stack")) return "is nested too deeply. Simplify it.";
  throw error;
}

/** Leaves out what operating systems and open spreadsheets scatter around. */
async function visibleNames(path: string, recursive = false): Promise<string[]> {
  const names = await readdir(path, { recursive });
  return names
    .map((name) => name.replaceAll(sep, "/"))
    .filter((name) => !/(^|\/)(\.|~\$|Thumbs\.db$|desktop\.ini$)/.test(name))
    .sort();
}
