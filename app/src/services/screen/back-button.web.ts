const watchers: (() => void)[] = [];

document.addEventListener("keyup", ({ key }) => key === "Escape" && watchers.at(-1)?.());

/** In a browser, Escape acts as the back button. As on Android, only the latest watcher is called. */
export function watchBackButton(onBack: () => void): () => void {
  watchers.push(onBack);
  return () => void watchers.splice(watchers.lastIndexOf(onBack), 1);
}
