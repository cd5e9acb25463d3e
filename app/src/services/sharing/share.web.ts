import { setStringAsync } from "expo-clipboard";
import { download } from "./download";
import { toMessage, type SharedFile, type SharedLink, type ShareOutcome } from "./share-content";

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  if (await offer(link)) return "offered";
  if (!(await setStringAsync(toMessage(link)))) throw new Error("The browser refused to share or to copy.");
  return "copied";
}

export async function shareFile(shared: SharedFile): Promise<ShareOutcome> {
  const file = await readFile(shared);
  if (await offer({ files: [file] })) return "offered";
  download(file);
  return "downloaded";
}

export async function shareFileWithLink(shared: SharedFile, link: SharedLink): Promise<ShareOutcome> {
  const file = await readFile(shared);
  if (await offer({ files: [file], text: toMessage(link) })) return "offered";
  const copied = await setStringAsync(toMessage(link));
  download(file);
  return copied ? "downloadedAndCopied" : "downloaded";
}

/** Whether the browser showed its share sheet. Many desktop browsers have none, or none for files. */
async function offer(data: ShareData): Promise<boolean> {
  if (!("canShare" in navigator) || !navigator.canShare(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    const wasCancelled = error instanceof DOMException && error.name === "AbortError";
    return wasCancelled;
  }
}

async function readFile({ uri, name, mimeType }: SharedFile): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}
