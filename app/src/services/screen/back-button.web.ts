const watchers: (() => void)[] = [];

document.addEventListener("keyup", ({ key }) => key === "Escape" && watchers.at(-1)?.());

/** Escape is the browser's way to close what is open. As on Android, only the latest watcher hears it. */
export function watchBackButton(onBack: () => void): () => void {
  watchers.push(onBack);
  return () => void watchers.splice(watchers.lastIndexOf(onBack), 1);
}
