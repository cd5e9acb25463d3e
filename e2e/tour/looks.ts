import type { Page } from "@playwright/test";

/** Waits until the page's pictures are in and nothing has changed for three frames. Endless motion never settles. */
export function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    const isLoading = (image: HTMLImageElement) => !image.complete && image.loading !== "lazy";
    while (quietFrames++ < 3 || [...document.images].some(isLoading)) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

export async function setTheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await settle(page);
}

/** Call before opening the app. react-native-web always reports a font scale of 1, so this makes it a variable. */
export async function allowFontScale(page: Page): Promise<void> {
  await page.route("**/_expo/**/*.js", async (route) => {
    const source = await (await route.fetch()).text();
    const body = source.replaceAll("{fontScale:1,", "{fontScale:window.fontScale??1,");
    await route.fulfill({ body, contentType: "text/javascript; charset=utf-8" });
  });
}

/**
 * Does what a phone's text size setting does, which zoom does not: each Text and TextInput grows in size and line
 * height as far as its own props allow, the app is told the scale, and nothing else changes.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    function limitOf(element) {
      const text = element.closest("[dir]");
      const fiberKey = Object.keys(text).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = text[fiberKey].return; typeof fiber.type !== "string"; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    // A style sheet, because inline styles belong to React.
    const sheet = document.head.appendChild(document.createElement("style"));
    function enlarge() {
      sheet.disabled = true;
      const texts = [...document.querySelectorAll<HTMLElement>("#root [dir], #root [dir] *")];
      const sizes = texts.map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const grow = (size) => (size === "normal" ? size : `${parseFloat(size) * Math.min(scale, limitOf(text))}px`);
        return `font-size:${grow(fontSize)}!important;line-height:${grow(lineHeight)}!important`;
      });
      texts.forEach((text, index) => (text.dataset.size = sizes[index]));
      sheet.textContent = [...new Set(sizes)].map((size) => `[data-size="${size}"]{${size}}`).join("");
      sheet.disabled = false;
    }

    const observer = new MutationObserver(enlarge);
    window.resetTextSize?.();
    window.resetTextSize = () => {
      observer.disconnect();
      sheet.remove();
    };
    window.fontScale = scale;
    visualViewport.dispatchEvent(new Event("resize"));
    if (scale === 1) return;
    enlarge();
    observer.observe(document.body, { subtree: true, childList: true });
  }, fontScale);
  await settle(page);
}
