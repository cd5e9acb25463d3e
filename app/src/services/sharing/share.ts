import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import NativeShare from "react-native-share";
import { toMessage, type SharedFile, type SharedLink, type ShareOutcome } from "./share-content";

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  await Share.share({ message: toMessage(link) });
  return "offered";
}

export async function shareFile({ uri, mimeType }: SharedFile): Promise<ShareOutcome> {
  await shareAsync(uri, { mimeType });
  return "offered";
}

/** expo-sharing cannot send text with a file. */
export async function shareFileWithLink({ uri, name, mimeType }: SharedFile, link: SharedLink): Promise<ShareOutcome> {
  // On Android, react-native-share can only grant other apps access to files in the cache.
  const copy = new File(Paths.cache, `shared-${name}`);
  await new File(uri).copy(copy, { overwrite: true });

  await NativeShare.open({ url: copy.uri, type: mimeType, message: toMessage(link), failOnCancel: false });
  return "offered";
}
