import { Directory, File, Paths } from "expo-file-system";

/** A folder of permanent files. Records store a file's name, never its uri: iOS moves the app's folder in an update. */
export interface FileFolder {
  list(): Promise<string[]>;
  /** A uri to show or share, good until the app closes, or null if the file is gone. */
  resolve(name: string): Promise<string | null>;
  /** Rejects on a full disk, and leaves no half-written file under `name`. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
}

export function openFileFolder(folderName: string): FileFolder {
  const folder = () => new Directory(Paths.document, folderName);

  return {
    async list() {
      return folder().exists
        ? folder()
            .list()
            .map((entry) => entry.name)
        : [];
    },
    async resolve(name) {
      const file = new File(folder(), name);
      return file.exists ? file.uri : null;
    },
    async write(name, bytes) {
      const draft = new File(folder(), `${name}.part`);
      draft.create({ intermediates: true, overwrite: true });
      try {
        draft.write(bytes);
      } catch (error) {
        draft.delete();
        throw error;
      }
      await draft.move(new File(folder(), name), { overwrite: true });
    },
    async remove(name) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    },
  };
}
