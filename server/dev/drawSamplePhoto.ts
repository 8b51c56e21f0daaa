import sharp from "sharp";

interface Palette {
  light: string;
  medium: string;
  dark: string;
}

const PALETTES: [Palette, ...Palette[]] = [
  { light: "#DDF3E4", medium: "#8FCFAE", dark: "#2F7D62" },
  { light: "#FFE6C7", medium: "#F7B27A", dark: "#C4622D" },
  { light: "#E0E7FB", medium: "#9DB1EA", dark: "#4459A8" },
  { light: "#FCE0E5", medium: "#EDA0B0", dark: "#B04A66" },
  { light: "#D6F0F2", medium: "#7CC5CE", dark: "#1F7480" },
  { light: "#EBE2FB", medium: "#B9A2E6", dark: "#63489F" },
  { light: "#F7F1CB", medium: "#D9C96F", dark: "#857524" },
];
const CREAM = "#FFFDF7";
const YELLOW = "#FFC95C";
const GREEN = "#3F9B6B";

function drawTable({ medium }: Palette): string {
  return `<circle cx="50" cy="46" r="36" fill="#FFF" opacity=".45"/>
    <rect y="76" width="100" height="24" fill="${medium}"/>
    <ellipse cx="50" cy="80" rx="28" ry="3" opacity=".1"/>`;
}

/** Each scene is SVG content in a 100 x 100 view box. */
const SCENES = {
  book: (palette: Palette) => `${drawTable(palette)}
    <rect x="15" y="38" width="70" height="42" rx="3" fill="${palette.dark}"/>
    <path d="M50 39Q36 29 19 34V75Q36 71 50 78Q64 71 81 75V34Q64 29 50 39Z" fill="${CREAM}"/>
    <path d="M50 40V77M25 43q10-2 19 3M25 51q10-2 19 3M25 59q10-2 19 3M56 54q9-5 19-3M56 62q9-5 19-3"
      stroke="${palette.medium}" stroke-width="1.6" fill="none"/>
    <path d="M66 33l7-.4V47l-3.5-3L66 47Z" fill="${YELLOW}"/>`,
  guitar: (palette: Palette) => `${drawTable(palette)}
    <g transform="rotate(24 50 60)">
      <circle cx="50" cy="65" r="16" fill="#E9A55B"/><circle cx="50" cy="47" r="12" fill="#E9A55B"/>
      <rect x="47" y="14" width="6" height="36" fill="#7A4B2A"/>
      <rect x="45.5" y="7" width="9" height="11" rx="2.5" fill="${palette.dark}"/>
      <circle cx="50" cy="54" r="5.5" fill="#55321B"/>
      <rect x="43" y="67" width="14" height="3.5" rx="1.5" fill="#7A4B2A"/>
      <path d="M48.3 12V68M50 12V68M51.7 12V68" stroke="${CREAM}" stroke-width=".5"/>
    </g>
    <path d="M24 36V24l9-2v12" stroke="${palette.dark}" stroke-width="1.6" fill="none"/>
    <g fill="${palette.dark}"><circle cx="22" cy="36" r="2.8"/><circle cx="31" cy="34" r="2.8"/></g>`,
  hills: ({ medium, dark }: Palette) => `<circle cx="68" cy="30" r="12" fill="${YELLOW}"/>
    <path d="M16 26h18M22 21h8" stroke="#FFF" stroke-width="7"/>
    <path d="M0 62Q24 34 52 58T100 50V100H0Z" fill="${medium}"/>
    <path d="M0 76Q34 58 62 70T100 68V100H0Z" fill="${dark}"/>
    <path d="M26 100C40 86 62 84 52 67C74 82 58 90 56 100Z" fill="${CREAM}" opacity=".85"/>
    <path d="M18 72V58" stroke="#7A4B2A" stroke-width="2"/><circle cx="18" cy="55" r="7" fill="${GREEN}"/>`,
  plant: (palette: Palette) => `${drawTable(palette)}
    <path d="M50 58V32" stroke="${GREEN}" stroke-width="2"/>
    <path d="M50 52Q30 54 27 35Q46 34 50 52ZM50 46Q70 48 74 29Q54 28 50 46Z" fill="${GREEN}"/>
    <path d="M50 36Q38 26 49 14Q61 25 50 36Z" fill="#67BC87"/>
    <path d="M37 60H63L59 80H41Z" fill="#D9805A"/><rect x="34" y="56" width="32" height="7" rx="2" fill="#E8966F"/>`,
  desk: (palette: Palette) => `${drawTable(palette)}
    <rect x="20" y="36" width="52" height="39" rx="3" fill="${palette.dark}"/>
    <rect x="23" y="39" width="46" height="32" rx="1.5" fill="${CREAM}"/>
    <path d="M29 47l2 2 4-4M29 55l2 2 4-4M29 63l2 2 4-4" stroke="${GREEN}" stroke-width="1.6" fill="none"/>
    <path d="M40 47h22M40 55h15M40 63h19" stroke="${palette.medium}" stroke-width="2.4"/>
    <rect x="14" y="74" width="64" height="5" rx="2.5" fill="${CREAM}"/>
    <rect x="81" y="67" width="10" height="13" rx="2.5" fill="${YELLOW}"/>`,
  mug: (palette: Palette) => `${drawTable(palette)}
    <circle cx="67" cy="60" r="8" fill="none" stroke="${palette.dark}" stroke-width="4.5"/>
    <ellipse cx="49" cy="79" rx="27" ry="3.5" fill="${CREAM}"/>
    <path d="M31 46H66V66Q66 78 54 78H43Q31 78 31 66Z" fill="${palette.dark}"/>
    <path d="M48.5 68C36 60 44 52 48.5 58C53 52 61 60 48.5 68Z" fill="${CREAM}"/>
    <path d="M42 39q-4-5 0-9t0-9M55 39q-4-5 0-9t0-9" stroke="${palette.medium}" stroke-width="2.5" fill="none"/>`,
  salad: (palette: Palette) => `${drawTable(palette)}
    <g fill="${GREEN}"><circle cx="33" cy="50" r="10"/><circle cx="66" cy="49" r="11"/></g>
    <circle cx="49" cy="45" r="13" fill="#67BC87"/>
    <g fill="#E8604C"><circle cx="39" cy="49" r="5"/><circle cx="63" cy="44" r="4.5"/></g>
    <circle cx="53" cy="52" r="7" fill="${CREAM}"/><circle cx="53" cy="52" r="3.5" fill="${YELLOW}"/>
    <path d="M20 54H80Q78 74 60 80H40Q22 74 20 54Z" fill="${palette.dark}"/>
    <path d="M27 61H73" stroke="${palette.light}" stroke-width="1.5" stroke-dasharray="0 4.6"/>`,
  laundry: (palette: Palette) => `${drawTable(palette)}
    <rect x="24" y="67" width="52" height="13" rx="6" fill="${palette.dark}"/>
    <rect x="27" y="55" width="47" height="12" rx="6" fill="${CREAM}"/>
    <rect x="29" y="44" width="42" height="11" rx="5.5" fill="${YELLOW}"/>
    <path d="M42 73.5H75M44 61H73M46 49.5H70" stroke="#000" opacity=".12"/>
    <path d="M62 20q1 7 7 8q-6 1-7 8q-1-7-7-8q6-1 7-8ZM38 26q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5Z" fill="${palette.dark}"/>`,
};

export type SceneName = keyof typeof SCENES;

/** Returns a JPEG illustration; consecutive values of `variantIndex` differ in color. */
export async function drawSamplePhoto(sceneName: SceneName, variantIndex: number): Promise<Buffer> {
  const palette = PALETTES[variantIndex % PALETTES.length] ?? PALETTES[0];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="0 0 100 100"
      stroke-linecap="round" stroke-linejoin="round">
    <rect width="100" height="100" fill="${palette.light}"/>${SCENES[sceneName](palette)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
