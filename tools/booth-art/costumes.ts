import { CREAM, INK, PINK, place, repeat, symmetric, type Drawing } from "./art-kit";

// Things to wear, each drawn around x = 0 so that one half makes the other.

function worn(height: number, body: string): Drawing {
  const outlined = `<g stroke="${INK}" stroke-width="7" stroke-linejoin="round" stroke-linecap="round">${body}</g>`;
  return { width: 640, height, body: place(320, 0, 1, 0, outlined) };
}

function roundEars(fur: string, inner: string, markings = ""): Drawing {
  const ear = `<path d="M-88 50C-135-110 135-110 88 50Q0 24-88 50Z" fill="${fur}"/>
    <g stroke="none"><path d="M-48 36C-76-58 76-58 48 36Q0 28-48 36Z" fill="${inner}"/>${markings}</g>`;
  return worn(230, symmetric(place(190, 118, 1.05, 28, ear)));
}

function pointedEars(fur: string, inner: string, markings: string): Drawing {
  const ear = `<path d="M-82 90Q-90-40 0-130 90-40 82 90 0 62-82 90Z" fill="${fur}"/>
    <g stroke="none"><path d="M-44 76Q-48 0 0-56 48 0 44 76 0 68-44 76Z" fill="${inner}"/>${markings}</g>`;
  return worn(280, symmetric(place(185, 148, 1, 20, ear)));
}

function muzzle(nose: string, cheeks: string): Drawing {
  const half = `<path d="M0 100C0 190 150 190 150 110 150 60 70 40 0 60Z" fill="${cheeks}"/>
    <path d="M128 96q90-40 176-30M136 120q90-8 172 16M126 144q80 16 146 60" fill="none"/>
    ${repeat(3, (i) => `<circle cx="${62 + i * 22}" cy="${i === 1 ? 134 : 112}" r="2"/>`)}`;
  const tip = `<path d="M-62 34Q0 6 62 34 72 56 14 100H-14Q-72 56-62 34Z" fill="${nose}"/>
    <path d="M-34 42q16-8 34-8" stroke="#fff" stroke-opacity=".6" fill="none"/>`;
  return worn(220, symmetric(half) + tip);
}

const TIGER_STRIPES = repeat(3, (i) => place(0, 14, 1, (i - 1) * 48, `<path d="M-15-84H15L0-50Z" fill="${INK}"/>`));
const ZEBRA_STRIPES = repeat(4, (i) =>
  symmetric(
    `<path d="M${40 + i * 14 - i * i * 0.6 + (i ? 9 : 0)} ${-78 + i * 42}l-36 14 ${46 - i * 3} 8Z" fill="${INK}"/>`,
  ),
);

const MANE_TUFT = `<path d="M-62-168Q-84-250 0-304-6-268 30-256 78-226 62-168Z"/>`;

export const COSTUMES: Record<string, Drawing> = {
  "lion-ears": roundEars("#EDB04C", "#B8672A"),
  "tiger-ears": roundEars("#F58A2E", CREAM, TIGER_STRIPES),
  "panda-ears": roundEars("#2B2B30", "#55555E"),
  "fox-ears": pointedEars(
    "#E8702A",
    CREAM,
    `<path d="M0-130Q36-94 54-54L22-68 0-56-22-68-54-54Q-36-94 0-130Z" fill="${INK}"/>`,
  ),
  "zebra-ears": pointedEars("#fff", PINK, ZEBRA_STRIPES),
  "giraffe-ears": worn(
    280,
    symmetric(`<path d="M46 226 66 70h34l2 166Q74 222 46 226Z" fill="#F6C453"/><circle cx="85" cy="56" r="38" fill="#8A5226"/>
      <path d="M140 250Q150 120 308 128 290 280 140 250Z" fill="#F6C453"/>
      <g stroke="none"><path d="M170 232Q190 160 274 154 250 234 170 232Z" fill="${PINK}"/>
      <ellipse cx="82" cy="140" rx="12" ry="17" fill="#C47A2C"/><ellipse cx="72" cy="194" rx="14" ry="15" fill="#C47A2C"/></g>`),
  ),
  "elephant-ears": worn(
    340,
    symmetric(`<path d="M112 80C160-20 310 0 310 120 310 200 280 220 262 270 236 350 140 330 114 240Q134 160 112 80Z" fill="#A5AFBD"/>
      <path d="M146 100C180 36 276 46 276 126 276 190 250 206 234 252 216 300 162 286 146 232Q160 166 146 100Z" fill="${PINK}" stroke="none"/>`),
  ),
  "lion-mane": worn(
    640,
    `<mask id="face"><rect x="-320" width="640" height="640" fill="#fff"/><ellipse cy="336" rx="150" ry="180" stroke="none"/></mask>
    <g mask="url(#face)"><g fill="#A9551F">${repeat(14, (i) => place(0, 320, 1.02, (i * 360) / 14, MANE_TUFT))}</g>
    <g fill="#DB8A32">${repeat(14, (i) => place(0, 326, 0.84, (i * 360) / 14 + 13, MANE_TUFT))}</g>
    <circle cy="330" r="176" fill="#DB8A32" stroke="none"/>
    ${symmetric(`<circle cx="140" cy="150" r="54" fill="#F3C268"/><circle cx="136" cy="156" r="28" fill="#B8672A" stroke="none"/>`)}</g>
    <ellipse cy="336" rx="150" ry="180" fill="none"/>`,
  ),
  "lion-nose": muzzle("#7A4030", "#FBE3B4"),
  "tiger-nose": muzzle("#F08C96", "#fff"),
  "koala-nose": worn(
    300,
    `<path d="M0 14C70 14 96 130 96 196 96 262 50 284 0 284S-96 262-96 196C-96 130-70 14 0 14Z" fill="#3C3A42"/>
    <path d="M-26 56q-26 26-32 80" stroke="#fff" stroke-opacity=".4" stroke-width="16" fill="none"/>
    ${symmetric(`<ellipse cx="228" cy="220" rx="66" ry="42" fill="${PINK}" stroke="none" opacity=".8"/>`)}`,
  ),
  "elephant-trunk": worn(
    520,
    `${symmetric(`<path d="M86 110Q170 170 236 130 210 250 70 190Z" fill="${CREAM}"/>`)}
    <path d="M-100 70C-90-6 90-6 100 70 96 200 50 290 66 370 76 420 130 410 150 356L226 384C190 520 0 550-40 410-66 300-96 200-100 70Z" fill="#A5AFBD"/>
    ${place(188, 370, 1, 20, `<ellipse rx="42" ry="20" fill="${PINK}"/>`)}
    <g fill="none" stroke="#78828F">${repeat(5, (i) => `<path d="M${-52 + i * 9} ${90 + i * 56}q${52 - i * 7} 22 ${104 - i * 14} 0"/>`)}</g>`,
  ),
  "parrot-beak": worn(
    420,
    `<path d="M-130 190Q0 480 130 190Z" fill="#D9772B"/>
    <path d="M0 14C110 14 190 130 176 176 90 200 50 260 0 400-50 260-90 200-176 176-190 130-110 14 0 14Z" fill="#FFC53D"/>
    ${symmetric(`<ellipse cx="48" cy="92" rx="9" ry="16" fill="${INK}"/>`)}`,
  ),
  "safari-hat": worn(
    350,
    `<path d="M-306 270Q-250 200 0 200T306 270Q300 336 0 336T-306 270Z" fill="#CDAF72"/>
    <ellipse cy="34" rx="34" ry="20" fill="#CDAF72"/><path d="M-200 246C-210-32 210-32 200 246Q0 306-200 246Z" fill="#E6CE96"/>
    <path d="M0 40V220M-40 42Q-112 100-112 214M40 42Q112 100 112 214" fill="none" stroke="#BFA063"/>
    <path d="M-197 196Q0 250 197 196L200 246Q0 306-200 246Z" fill="#6B4326"/><rect x="-28" y="222" width="56" height="54" rx="8" fill="#FFC53D"/>`,
  ),
};
