/** Escape is the browser's way to close what is open. */
export function watchBackButton(onBack: () => void): () => void {
  const listener = ({ key }: KeyboardEvent) => key === "Escape" && onBack();
  document.addEventListener("keyup", listener);
  return () => document.removeEventListener("keyup", listener);
}
