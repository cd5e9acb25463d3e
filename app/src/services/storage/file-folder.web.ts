import { createStore, del, get, keys, set } from "idb-keyval";
import type { FileFolder } from "./file-folder";

export function openFileFolder(folderName: string): FileFolder {
  const store = createStore(`wildlife-park-${folderName}`, "files");
  // An object URL holds its bytes until it is revoked, so each file has only one.
  const objectUrls = new Map<string, string>();

  function forget(name: string) {
    const url = objectUrls.get(name);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(name);
  }

  return {
    list: () => keys<string>(store),
    async resolve(name) {
      const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
      if (!bytes) return null;
      const type = `image/${name.split(".").at(-1)?.replace("jpg", "jpeg")}`;
      const url = objectUrls.get(name) ?? URL.createObjectURL(new Blob([bytes], { type }));
      objectUrls.set(name, url);
      return url;
    },
    async write(name, bytes) {
      // Stored as bytes: Safari's private windows refuse a Blob.
      await set(name, bytes, store);
      forget(name);
    },
    async remove(name) {
      await del(name, store);
      forget(name);
    },
  };
}
