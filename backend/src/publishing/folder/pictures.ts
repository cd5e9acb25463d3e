import { availableParallelism } from "node:os";
import { posix } from "node:path";
import pLimit from "p-limit";
import { imageUrlOf } from "../../content/image-address";
import { refuse, text } from "./cells";
import { reasonOf, UnusableFile, type ParkFolder } from "./park-folder";
import { checkWhole, encodePicture, planPicture, type PicturePlan, type PictureUse } from "./picture-encoding";
import { createSuggester } from "./problems";

/** Where finished pictures go: a database, or a server. */
export interface PictureDestination {
  findMissing(keys: string[]): Promise<string[]>;
  save(key: string, bytes: Buffer): Promise<unknown>;
}

export type Pictures = Awaited<ReturnType<typeof openPictures>>;

/** The files in images/. Only those that some row or page names are read. */
export async function openPictures(folder: ParkFolder) {
  // Looking names up in the listing keeps them inside images/, and makes case count the same on every system.
  const files = new Map((await folder.list("images")).map((name) => [name.normalize(), `images/${name}`]));
  const suggest = createSuggester(files.keys(), "Put the picture there, and write its name.");
  const limit = pLimit(availableParallelism());
  const plans = new Map<string, Promise<PicturePlan>>();
  const wanted = new Map<string, { file: string; plan: PicturePlan }>();

  async function find(written: string, use: PictureUse) {
    const name = posix.normalize(written.replaceAll("\\", "/"));
    const file = files.get(name) ?? files.get(name.replace(/^(\.\.\/|\/)?images\//, ""));
    if (!file) throw new UnusableFile(`is not a file in the images folder. ${suggest(name)}`);
    const planned = plans.get(`${use} ${file}`) ?? limit(async () => planPicture(await folder.readBytes(file), use));
    plans.set(`${use} ${file}`, planned);
    const plan = await planned;
    wanted.set(plan.key, { file, plan });
    return { url: imageUrlOf(plan.key, labelOf(file)), width: plan.width, height: plan.height };
  }

  const cell = (use: PictureUse) =>
    text.transform((written, context) =>
      find(written, use).catch((error) => refuse(context, written, reasonOf(error))),
    );

  /** A few at a time, so that memory stays flat. A failure that is not the picture's stops the rest. */
  async function forEach(keys: Iterable<string>, work: (original: Buffer, plan: PicturePlan) => Promise<unknown>) {
    const chosen = [...keys].flatMap((key) => wanted.get(key) ?? []);
    await limit
      .map(chosen, ({ file, plan }) => folder.orReport(file, async () => work(await folder.readBytes(file), plan)))
      .finally(() => limit.clearQueue());
  }

  return {
    photo: cell("photo").transform(({ url }) => url),
    sticker: cell("sticker").transform(({ url }) => url),
    overlay: cell("overlay"),
    check: () => forEach(wanted.keys(), checkWhole),
    sendTo: async (destination: PictureDestination) =>
      forEach(await destination.findMissing([...wanted.keys()]), async (original, plan) =>
        destination.save(plan.key, await encodePicture(original, plan)),
      ),
  };
}

function labelOf(file: string): string {
  const words = posix
    .parse(file)
    .name.normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join("-").slice(0, 40) ?? "picture";
}
