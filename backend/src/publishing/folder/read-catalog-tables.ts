import { conservationStatusSchema, speciesGroupSchema } from "@park/domain/content/content-schema";
import { z } from "zod";
import { date, time } from "./calendar-cells";
import { id, list, minutes, oneOf, optionalText, reference, text, yesOrNo, type KnownIds } from "./cells";
import type { ParkFolder } from "./park-folder";
import type { Pictures } from "./pictures";
import { mapRows, readTable } from "./read-table";
import { datesInOrder, timesInOrder } from "./row-rules";

const RED_LIST_NAMES = {
  LC: "Least Concern",
  NT: "Near Threatened",
  VU: "Vulnerable",
  EN: "Endangered",
  CR: "Critically Endangered",
  EW: "Extinct in the Wild",
  EX: "Extinct",
  DD: "Data Deficient",
  NE: "Not Evaluated",
};

/** What the rows of a file can refer to. */
interface Catalog {
  folder: ParkFolder;
  pictures: Pictures;
  places: KnownIds;
}

const withImageUrl = <Row extends { image?: string }>({ image, ...row }: Row) => ({ ...row, imageUrl: image });

export async function readSpecies({ folder, pictures, places }: Catalog) {
  const schema = z.object({
    id,
    commonName: text,
    scientificName: optionalText,
    group: oneOf(speciesGroupSchema.options),
    description: optionalText,
    habitat: optionalText,
    diet: optionalText,
    conservationStatus: oneOf(conservationStatusSchema.options, RED_LIST_NAMES),
    facts: list(text),
    images: list(pictures.photo),
    mapPointIds: list(reference(places)),
  });
  return mapRows(await readTable(folder, "species", schema), ({ images, ...row }) => ({
    ...row,
    imageUrls: images,
  }));
}

export async function readAttractions({ folder, pictures, places }: Catalog) {
  const schema = z
    .object({
      id,
      name: text,
      description: optionalText,
      openTime: time.optional(),
      closeTime: time.optional(),
      durationMin: minutes.optional(),
      accessibility: optionalText,
      image: pictures.photo.optional(),
      mapPointId: reference(places),
    })
    .check(timesInOrder("openTime", "closeTime"));
  return mapRows(await readTable(folder, "attractions", schema), withImageUrl);
}

export async function readShows({ folder, pictures, places }: Catalog) {
  const schema = z.object({
    id,
    title: text,
    description: optionalText,
    durationMin: minutes,
    image: pictures.photo.optional(),
    mapPointId: reference(places),
  });
  return mapRows(await readTable(folder, "shows", schema), withImageUrl);
}

export async function readEvents({ folder, pictures }: Catalog, tickets: KnownIds) {
  const schema = z
    .object({
      id,
      title: text,
      description: optionalText,
      startDate: date,
      endDate: date.optional(),
      yearly: yesOrNo.default(false),
      image: pictures.photo.optional(),
      ticketTypeIds: list(reference(tickets)),
    })
    .check(datesInOrder("startDate", "endDate"));
  return mapRows(await readTable(folder, "events", schema), (row) => ({
    ...withImageUrl(row),
    endDate: row.endDate ?? row.startDate,
  }));
}

export async function readFrames({ folder, pictures }: Catalog) {
  const schema = z.object({ id, name: text, image: pictures.overlay, stickers: list(pictures.sticker) });
  return mapRows(await readTable(folder, "frames", schema), ({ image: { url, ...size }, stickers, ...row }) => ({
    ...row,
    ...size,
    overlayUrl: url,
    stickerUrls: stickers,
  }));
}
