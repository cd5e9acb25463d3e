import {
  CREAM,
  cycle,
  GREEN,
  INK,
  lettering,
  ORANGE,
  pawPrint,
  place,
  RED,
  repeat,
  symmetric,
  wobble,
} from "./art-kit";
import type { Drawing, Emoji } from "./art-kit";
import { grass, leafyBorder } from "./foliage";

// Drawn at the size of the exported picture, so that a frame is never resampled.
const PORTRAIT = { width: 1536, height: 2048 };
const LANDSCAPE = { width: 2048, height: 1536 };
const SQUARE = { width: 2048, height: 2048 };

const PARK = "Juniper Hollow Wildlife Park";
const PARTY = ["#F2545B", "#FFC53D", "#2EC4B6", "#7B6CF6", "#FF8FB1"];

/** Covers the whole picture but for a window. */
function mat(window: string, body: string): string {
  return `<mask id="mat"><rect width="2048" height="2048" fill="#fff"/>${window}</mask><g mask="url(#mat)">${body}</g>`;
}

function paper(fill: string): string {
  return `<rect width="2048" height="2048" fill="${fill}"/>`;
}

function woodenSign(body: string): string {
  return `<path d="M-470-110H480l-22 60 26 50-14 120H-480l18-70-24-46Z" fill="#7A4A26" stroke="#4B2C15" stroke-width="14" stroke-linejoin="round"/>
    <path d="M-440-72h240m420 6h210M-450 92h130m640-4h110" stroke="#96602F" stroke-width="10" stroke-linecap="round"/>
    ${symmetric(`<circle cx="425" cy="-5" r="12" fill="#4B2C15"/>`)}${body}`;
}

export function jungle(emoji: Emoji): Drawing {
  const sign =
    lettering("Juniper Hollow", 0, 15, 118, CREAM, "#4B2C15") + lettering("WILDLIFE PARK", 0, 88, 54, ORANGE);
  const body = `${leafyBorder(1536, 2048, 1.05)}${emoji("sloth", 1240, 215, 470, 6)}${emoji("parrot", 190, 420, -400)}
    ${place(768, 1860, 1, -2, woodenSign(sign))}${emoji("frog", 1150, 1675, 190, 4)}
    ${emoji("hibiscus", 200, 1790, 290, -15)}${emoji("hibiscus", 1400, 1900, 220, 30)}${emoji("butterfly", 1380, 1130, 200, -25)}`;
  return { ...PORTRAIT, body };
}

export function safari(emoji: Emoji): Drawing {
  const canopy = repeat(9, (i) => {
    const [x, y] = [-20 + i * 100, 70 + wobble(i) * 45 - i * 5];
    return `<ellipse cx="${x}" cy="${y}" rx="190" ry="${88 - i * 4}" fill="${cycle(["#55702F", "#6C8A39", "#47612A"], i)}"/>`;
  });
  const body = `<path d="M-10 1536V150h40l20 230 150-260h40L70 470l10 90L430 90h50L95 660Q60 1100 130 1536Z" fill="#5B3A21"/>${canopy}
    ${emoji("sun-with-face", 1880, 165, 400, 12)}${grass(2048, 1440, 230, "#C9852B")}${emoji("giraffe", 1950, 1040, 1000)}
    ${emoji("elephant", 230, 1230, -500)}${grass(2048, 1510, 190, "#EDB648")}
    ${lettering("ON SAFARI", 1024, 1400, 210, CREAM, "#5B3A21")}${lettering(PARK, 1024, 1490, 66, CREAM, "#5B3A21")}`;
  return { ...LANDSCAPE, body };
}

export function wanted(emoji: Emoji): Drawing {
  const window = `x="150" y="470" width="1236" height="1080"`;
  const stains = repeat(22, (i) => {
    const [x, y] = [768 + wobble(i) * 760, 1024 + wobble(i + 40) * 1020];
    return `<circle cx="${x}" cy="${y}" r="${110 + wobble(i + 9) * 70}" fill="#C99A55" opacity=".13"/>`;
  });
  const body = `${mat(`<rect ${window}/>`, paper("#EFD7A3") + stains)}
    <g fill="none" stroke="${INK}"><rect ${window} stroke-width="18"/><rect x="48" y="48" width="1440" height="1952" stroke-width="16"/>
    <rect x="76" y="76" width="1384" height="1896" stroke-width="5"/></g>
    ${lettering("WANTED", 768, 385, 330, INK)}${lettering("for monkeying around", 768, 1690, 112, INK)}
    ${lettering("REWARD: 100 BANANAS", 768, 1815, 90, "#A8321C")}${lettering(`Last seen at ${PARK}`, 768, 1915, 52, INK)}
    ${emoji("monkey-face", 1340, 1460, 320, 14)}${emoji("banana", 195, 1800, 190, -10)}`;
  return { ...PORTRAIT, body };
}

export function postcard(emoji: Emoji): Drawing {
  const stripes = repeat(
    30,
    (i) => `<path d="M${i * 130} 0h70l-1536 1536h-70Z" fill="${cycle([RED, "#2B62A8"], i)}"/>`,
  );
  const card = `${paper(CREAM)}${stripes}<rect x="44" y="44" width="1960" height="1448" fill="${CREAM}"/>`;
  const stamp = `<rect x="-140" y="-170" width="280" height="340" fill="#fff" stroke="#fff" stroke-width="28" stroke-dasharray="0 31" stroke-linecap="round"/>
    <rect x="-118" y="-148" width="236" height="296" fill="#7CC4B8"/>${emoji("lion", 0, -28, 220)}${lettering("WILD MAIL", 0, 126, 42, GREEN)}`;
  const postmark = repeat(4, (i) => `<path d="M1480 ${300 + i * 34}q40-30 80 0t80 0 80 0 80 0"/>`);
  const greeting =
    lettering("Greetings from", -390, -200, 104, CREAM, RED) +
    lettering("JUNIPER HOLLOW", 10, 14, 214, GREEN, GREEN) +
    lettering("JUNIPER HOLLOW", 0, 0, 214, "#FFC53D", GREEN);
  const body = `${mat(`<rect x="90" y="90" width="1868" height="1270" rx="20"/>`, card)}${place(1790, 260, 1, 6, stamp)}
    <g fill="none" stroke="${INK}" stroke-width="7" opacity=".7">${postmark}</g>
    ${place(930, 1405, 0.94, -3, greeting)}${emoji("flamingo", 1905, 1290, 330)}`;
  return { ...LANDSCAPE, body };
}

export function coverStar(emoji: Emoji): Drawing {
  const bars = repeat(26, (i) => `<rect x="${1190 + i * 9}" y="1830" width="${4.5 + wobble(i) * 2.5}" height="100"/>`);
  const burst = repeat(3, (i) =>
    place(0, 0, 1, i * 30, `<rect x="-150" y="-150" width="300" height="300" rx="18" fill="${RED}"/>`),
  );
  const badge = burst + lettering("Seen in", 0, -14, 76, CREAM) + lettering("the wild!", 0, 62, 76, CREAM);
  const body = `${mat(`<rect x="56" y="56" width="1424" height="1936"/>`, paper("#17A08C"))}
    ${lettering("WILD LIFE", 768, 350, 300, "#fff", GREEN)}${lettering(`The magazine of ${PARK}`, 768, 450, 54, "#FFC53D", GREEN)}
    ${place(270, 1440, 0.95, -12, badge)}${emoji("butterfly", 1390, 600, 190, 24)}
    ${lettering("RARE SPECIES", 600, 1800, 160, "#FFC53D", GREEN)}${lettering("Runs on snacks. Never naps.", 600, 1915, 80, "#fff", GREEN)}
    <rect x="1168" y="1808" width="276" height="144" fill="#fff"/>${bars}`;
  return { ...PORTRAIT, body };
}

export function crocodile(): Drawing {
  const teeth = repeat(5, (i) =>
    symmetric(
      place(
        100 + i * 195,
        395 + i * i * 9,
        1 - i * 0.04,
        i * 7,
        `<path d="M-72-40Q-50 90 0 150 50 90 72-40Z" fill="#fff" stroke="#CFD8CB" stroke-width="8"/>`,
      ),
    ),
  );
  const spots = repeat(4, (i) =>
    symmetric(`<ellipse cx="${690 + i * 85}" cy="${130 + (i % 2) * 130 + i * 50}" rx="46" ry="32" fill="#37853F"/>`),
  );
  const eye = `<circle cx="430" cy="165" r="160" fill="#37853F"/><circle cx="430" cy="165" r="118" fill="#FFF3B8"/>
    <ellipse cx="412" cy="190" rx="46" ry="74" fill="${INK}"/><circle cx="396" cy="160" r="17" fill="#fff"/>
    <path d="M306 130a130 130 0 0 1 248 0Z" fill="#2C7036"/><ellipse cx="95" cy="290" rx="30" ry="42" fill="#1F5429"/>`;
  const mouth =
    "M1024 400Q1600 400 1960 600Q2010 1050 1960 1500 1600 1700 1024 1700T88 1500Q38 1050 88 600 448 400 1024 400Z";
  const skin = `${paper("#4FA64B")}<path d="M0 1620Q1024 2020 2048 1620V2048H0Z" fill="#C9E08A"/>`;
  const body = `${place(1024, 10, 1, 0, teeth)}${place(1024, 2090, 1, 180, teeth)}${mat(`<path d="${mouth}"/>`, skin)}
    <path d="${mouth}" fill="none" stroke="#E8677A" stroke-width="44" stroke-linejoin="round"/>
    ${place(1024, 0, 1, 0, spots + symmetric(eye))}
    ${lettering("Oh, snap!", 1024, 1900, 180, "#fff", GREEN)}${lettering(PARK, 1024, 2005, 62, GREEN)}`;
  return { ...SQUARE, body };
}

export function partyAnimal(emoji: Emoji): Drawing {
  const flags = repeat(11, (i) => {
    const offset = i - 5;
    return place(
      1024 + offset * 190,
      150 - offset * offset * 5.2,
      1,
      -offset * 3.1,
      `<path d="M-84 0H84L0 190Z" fill="${cycle(PARTY, i)}"/>`,
    );
  });
  const confetti = repeat(90, (i) => {
    const inset = 30 + Math.abs(wobble(i)) * 150;
    const piece = `<rect width="44" height="18" rx="9" fill="${cycle(PARTY, i)}"/>`;
    return place(i % 2 ? inset : 2048 - inset, 200 + i * 19, 1, wobble(i + 5) * 180, piece);
  });
  const body = `${mat(`<rect x="80" y="80" width="1888" height="1640" rx="90"/>`, paper("#3B2A78"))}${confetti}${flags}
    <path d="M0 0Q1024 300 2048 0" fill="none" stroke="#fff" stroke-width="12"/>
    ${emoji("balloon", 170, 1330, 400, -10)}${emoji("balloon", 1890, 1290, -360, 10)}
    ${emoji("panda", 240, 1770, 430, -10)}${emoji("tiger-face", 1810, 1770, 430, 10)}${emoji("birthday-cake", 1530, 1640, 200)}
    ${lettering("Party animal", 1024, 1895, 186, "#FFC53D")}${lettering(PARK, 1024, 1995, 62, "#fff")}`;
  return { ...SQUARE, body };
}

export function binoculars(emoji: Emoji): Drawing {
  const lenses = (radius: number, fill: string) =>
    `<g fill="${fill}"><circle cx="690" cy="690" r="${radius}"/><circle cx="1358" cy="690" r="${radius}"/></g>`;
  const tracks = repeat(48, (i) =>
    place(
      (i % 8) * 280 + (i % 16 > 7 ? 140 : 30),
      Math.floor(i / 8) * 280 + 70,
      1.2,
      wobble(i) * 60,
      pawPrint("#28664A"),
    ),
  );
  const body = `${mat(lenses(610, "#000"), paper(GREEN) + tracks + lenses(660, "#10261B") + lenses(624, ORANGE))}
    ${emoji("owl", 150, 1350, 320, -6)}${emoji("fox", 1880, 1370, 300, 10)}
    ${lettering("Spotted!", 1024, 1410, 190, CREAM, "#10261B")}${lettering(PARK, 1024, 1505, 58, ORANGE)}`;
  return { ...LANDSCAPE, body };
}

/** Ships inside the app, so it names no park. */
export function wildDay(emoji: Emoji): Drawing {
  const tracks = repeat(2, (i) => place(i ? 1290 : 246, 1890, 1.3, i ? 20 : -20, pawPrint(ORANGE)));
  const body = `${mat(`<rect x="84" y="84" width="1368" height="1620" rx="36"/>`, paper(CREAM))}
    ${grass(1536, 1720, 130, "#5DB04F")}
    <rect y="1720" width="1536" height="328" fill="${GREEN}"/>${tracks}${lettering("A wild day out", 768, 1935, 140, CREAM)}
    ${emoji("lion", 1310, 1570, 380, 10)}${emoji("butterfly", 150, 150, 240, -20)}`;
  return { ...PORTRAIT, body };
}
