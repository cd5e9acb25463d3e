import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { setTheme } from "./looks";

/** The rules that read colors, which are all that a theme changes. */
export const COLOR_RULES = ["color-contrast", "link-in-text-block"];

export async function findAxeFaults(page: Page, runOnly?: string[]): Promise<string[]> {
  // Loading axe again, and the second page that merges the results of frames, would each take longer than the run.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "undefined" : undefined;
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ runOnly, resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

/** For a state that only one journey reaches. Ends in the light theme. */
export async function findAxeFaultsInBothThemes(page: Page): Promise<string[]> {
  await setTheme(page, "dark");
  const inTheDark = await findAxeFaults(page, COLOR_RULES);
  await setTheme(page, "light");
  return [...inTheDark, ...(await findAxeFaults(page))];
}

const CONTROLS = "button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab], [role=switch]";

/** Controls under 44 dp either way. A link within a sentence is as large as its words, as WCAG allows. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls.flatMap((control: HTMLElement) => {
      const { offsetWidth: width, offsetHeight: height } = control;
      const isSmall =
        control.checkVisibility({ visibilityProperty: true }) &&
        !control.closest("[inert]") &&
        Math.min(width, height) < 44;
      return isSmall ? `"${control.ariaLabel ?? control.textContent}" is ${width} by ${height}` : [];
    }),
  );
}

/** Text that is cut off, shortened, broken inside a word, or spilling out of a box that holds it. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    /** A line's box is a little taller than its line height, and layout rounds. */
    const SLACK = { x: 1.5, y: 4 };
    /** An address or a code this long may not fit any phone's line. */
    const LONGEST_WORD = 14;

    function boxesOf(node: Node, start = 0, end = node.textContent.length) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()];
    }

    function findFault(node: Node): string | undefined {
      const words = [...node.textContent.matchAll(/[\p{L}\d$:.]+/gu)].filter(([word]) => word.length <= LONGEST_WORD);
      const lines = words.map(({ 0: word, index }) => boxesOf(node, index, index + word.length));
      if (lines.some((pieces) => pieces.some(({ top }) => top !== pieces[0].top))) return "breaks inside a word";

      // Past a box that scrolls, the text can be brought into view along that axis.
      const free = { x: false, y: false };
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        free.x ||= overflowX === "auto";
        free.y ||= overflowY === "auto";
        const { left, right, top, bottom, width, height } = box.getBoundingClientRect();
        if (display === "inline" || width * height === 0) continue;
        for (const line of lines.flat()) {
          if (!free.x && (line.left < left - SLACK.x || line.right > right + SLACK.x)) return "is too wide for its box";
          if (!free.y && (line.top < top - SLACK.y || line.bottom > bottom + SLACK.y)) return "is too tall for its box";
        }
      }
    }

    // The map's own names and numbers are part of a picture that pans, and keep their size.
    const texts = [...document.querySelectorAll("#root [dir], #root [dir] *")].filter(
      (text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest("[inert], [data-testid=drawn-map]"),
    );
    return texts
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) => {
        const fault = findFault(node);
        return fault ? `"${node.textContent.slice(0, 60)}" ${fault}` : [];
      });
  });
}

/** A stored "14:30", "2027-03-10" or "390 m" that reached the words or labels of a US phone without being formatted. */
export function findRawValues(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const RAW = /\d:\d\d(?!(–\d+:\d\d)?\s[AP]M)|\d{4}-\d\d-\d\d|\d\sk?m\b/;
    const words = [...document.querySelectorAll("#root [dir]")].map((text) => text.textContent);
    const labels = [...document.querySelectorAll("[aria-label]")].map((control) => control.ariaLabel);
    return [...words, ...labels].filter((text) => RAW.test(text)).map((text) => `"${text}" is not formatted`);
  });
}
