import { Directory, File, Paths } from "expo-file-system";

/** Found anew from its name every time, because iOS moves the app's folder in an update. */
function locate(name: string): File {
  return new File(new Directory(Paths.document, "photos"), name);
}

/** Keeps a temporary file under `name`, which is what a record should store. Rejects on a full disk. */
export async function savePhotoFile(name: string, uri: string): Promise<void> {
  const bytes = await new File(uri).bytes();
  const file = locate(name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/** A uri to show or share, good until the app closes, or null if the file is gone. */
export async function resolvePhotoFile(name: string): Promise<string | null> {
  const file = locate(name);
  return file.exists ? file.uri : null;
}

export async function deletePhotoFile(name: string): Promise<void> {
  const file = locate(name);
  if (file.exists) file.delete();
}
