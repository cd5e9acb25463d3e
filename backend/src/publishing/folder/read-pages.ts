import { unescape } from "node:querystring";
import type { AboutPage, GuideSection } from "@park/domain/content/content-schema";
import { type Policies, POLICY_NAMES } from "@park/domain/content/park-info-schema";
import { marked } from "marked";
import { replacePictures } from "../../content/rich-text";
import { MAX_PAGE_LENGTH, type ParkFolder } from "./park-folder";
import type { Pictures } from "./pictures";
import { createLineFinder } from "./problems";

const MAX_PAGES = 200;
const GUIDE_FILE = /^(?:(\d{1,6})[-_ .]+)?([\p{L}\p{N}][\p{L}\p{N} _-]*)\.md$/iu;
const TITLE = /^# (.+)$|^(\S.*)\n=+ *$/m;
/** Pages with no number in their names come after those with one. */
const UNNUMBERED = 1_000_000;

export async function readAbout(folder: ParkFolder, pictures: Pictures): Promise<AboutPage> {
  const file = "about.md";
  const markdown = (folder.names.includes(file) && (await folder.readText(file, MAX_PAGE_LENGTH))) || "";
  const { html, urls } = await render(markdown, file, folder, pictures);
  return { body: replacePictures(html, () => undefined), imageUrls: [...urls.values()] };
}

const WHY_A_POLICY_MATTERS = {
  privacy: "Both app stores require a privacy policy inside the app.",
  terms: "Buyers should be able to read your terms before they pay.",
};

export async function readPolicies(folder: ParkFolder): Promise<Policies> {
  const { names, problems } = folder;
  const policies: Policies = {};
  for (const name of POLICY_NAMES) {
    const file = `${name}.md`;
    const markdown = names.includes(file) ? await folder.readText(file, MAX_PAGE_LENGTH) : "";
    if (markdown === undefined) continue;

    const html = (await folder.orReport(file, () => marked.parse(markdown))) ?? "";
    const body = replacePictures(
      html,
      (value) => void problems.warn({ file, value }, "is left out. This page is text only."),
    );
    if (body) policies[name] = body;
    else problems.warn({ file }, `is ${names.includes(file) ? "empty" : "missing"}. ${WHY_A_POLICY_MATTERS[name]}`);
  }
  return policies;
}

export async function readGuide(folder: ParkFolder, pictures: Pictures): Promise<GuideSection[]> {
  const { problems } = folder;
  const sections: GuideSection[] = [];
  const names = await folder.list("guide");
  if (names.length > MAX_PAGES) {
    problems.add({ file: "guide" }, `has over ${MAX_PAGES} pages. Join some, or remove them.`);
    return [];
  }
  for (const name of names) {
    const file = `guide/${name}`;
    const [, order = UNNUMBERED + sections.length, id] = GUIDE_FILE.exec(name.normalize()) ?? [];
    if (!id) {
      problems.add({ file }, "is not named as a guide page. Name it like 01-hours.md, or move it out of the folder.");
      continue;
    }
    const markdown = await folder.readText(file, MAX_PAGE_LENGTH);
    if (markdown === undefined) continue;

    const heading = TITLE.exec(markdown);
    const title = (heading?.[1] ?? heading?.[2] ?? "").replaceAll("*", "").trim().replace(/ #+$/, "");
    if (!title) problems.add({ file, line: 1 }, 'has no title. Start it with a line such as "# Opening hours".');
    if (sections.some((section) => section.id === id)) {
      problems.add({ file, value: id }, "is the name of another page too. Rename one of them.");
    }
    // The app shows the title itself. It is blanked, not removed, so that problems keep their line numbers.
    const rest = markdown.replace(TITLE, (lines) => lines.replace(/.+/g, ""));
    const { html, urls } = await render(rest, file, folder, pictures);
    sections.push({ id, order: Number(order), title, body: replacePictures(html, (source) => urls.get(source)) });
  }
  return sections;
}

/** The page as HTML that is not yet safe, and the published address of each picture that it names. */
async function render(markdown: string, file: string, folder: ParkFolder, pictures: Pictures) {
  const html = (await folder.orReport(file, () => marked.parse(markdown))) ?? "";
  const sources = new Set<string>();
  replacePictures(html, (source) => void sources.add(source));

  const urls = new Map<string, string>();
  for (const source of sources) {
    const value = unescape(source);
    const { data: url, error } = await pictures.photo.safeParseAsync(value);
    if (url) urls.set(source, url);
    const line = createLineFinder(markdown)(Math.max(markdown.indexOf(value), markdown.indexOf(source), 0));
    for (const { message } of error?.issues ?? []) folder.problems.add({ file, line, value }, message);
  }
  return { html, urls };
}
