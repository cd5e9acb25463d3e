import { type Art, codeArt, layerIn, type Scene, textArt } from "../booth/scene";

/** Everything on a ticket's picture, already in words. */
export interface TicketWords {
  parkName: string;
  date: string;
  guests: string;
  codePayload: string;
  orderNumber: string;
  party: string[];
  footnote: string;
}

const COLORS = { paper: "#FFFFFF", brand: "#1D5138", ink: "#171D18", quiet: "#4A544C" };
const WIDTH = 1080;
const MARGIN = 72;

/** The ticket as a picture for the gallery: one column, which grows with the party. */
export function composeTicket(words: TicketWords, mark: Art): Scene {
  const text = (line: string, color: string) => textArt({ lines: [{ text: line, scale: 0.6 }], color });
  const rows: [art: Art, height: number, gapBelow: number][] = [
    [mark, 140, 16],
    [text(words.parkName, COLORS.brand), 60, 36],
    [text(words.date, COLORS.ink), 76, 8],
    [text(words.guests, COLORS.ink), 60, 8],
    [codeArt(words.codePayload), 840, 0],
    [text(words.orderNumber, COLORS.ink), 76, 28],
    ...words.party.map((line): [Art, number, number] => [text(line, COLORS.ink), 48, 12]),
    [text(words.footnote, COLORS.quiet), 38, 0],
  ];

  const height = rows.reduce((sum, [, rowHeight, gapBelow]) => sum + rowHeight + gapBelow, 2 * MARGIN);
  const frame = { id: "ticket", width: WIDTH, height, paper: COLORS.paper, windows: [] };
  let y = MARGIN;
  const layers = rows.map(([art, rowHeight, gapBelow], id) => {
    const layer = layerIn({ x: MARGIN, y, width: WIDTH - 2 * MARGIN, height: rowHeight }, frame, { id, art });
    y += rowHeight + gapBelow;
    return layer;
  });
  return { frame, shots: [], layers };
}
