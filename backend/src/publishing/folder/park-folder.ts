import { readdir, readFile, realpath, stat } from "node:fs/promises";
import { join, sep } from "node:path";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { OperatorError } from "../../operator-error";
import { createLineFinder, Problems } from "./problems";

const MAX_FILE_MB = 25;
/** It comes with text pasted from the web, and breaks Markdown and YAML where nobody can see it. */
const NO_BREAK_SPACE = "\u00A0";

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
  async readText(file: string): Promise<string | undefined> {
    try {
      const text = legacyHookDecode(await this.readBytes(file)).replace(/\r\n?/g, "\n");
      const garbled = text.search(/[\uFFFD\0]/);
      if (garbled < 0) return text.normalize().replaceAll(NO_BREAK_SPACE, " ");
      const fix = file.endsWith(".csv") ? 'Save it again as "CSV UTF-8".' : "Save it again with the UTF-8 encoding.";
      this.problems.add(
        { file, line: createLineFinder(text)(garbled) },
        `has a character that is not UTF-8 text. ${fix}`,
      );
    } catch (error) {
      if (!(error instanceof UnusableFile)) throw error;
      this.problems.add({ file }, error.message);
    }
    return undefined;
  }
}

/** Leaves out what operating systems and open spreadsheets scatter around. */
async function visibleNames(path: string, recursive = false): Promise<string[]> {
  const names = await readdir(path, { recursive });
  return names
    .map((name) => name.replaceAll(sep, "/"))
    .filter((name) => !/(^|\/)(\.|~\$|Thumbs\.db$|desktop\.ini$)/.test(name))
    .sort();
}
