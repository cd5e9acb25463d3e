import { createStore, del, get, set } from "idb-keyval";

const store = createStore("photos", "files");

/** An object URL holds its blob until it is revoked, so each file has only one. */
const objectUrls = new Map<string, string>();

function forgetObjectUrl(name: string): void {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}

export async function savePhotoFile(name: string, uri: string): Promise<void> {
  // Stored as bytes: Safari's private windows refuse a Blob.
  const bytes = await (await fetch(uri)).arrayBuffer();
  await set(name, bytes, store);
  forgetObjectUrl(name);
}

export async function resolvePhotoFile(name: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(name, store);
  if (!bytes) return null;
  const url = objectUrls.get(name) ?? URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
  objectUrls.set(name, url);
  return url;
}

export async function deletePhotoFile(name: string): Promise<void> {
  await del(name, store);
  forgetObjectUrl(name);
}
