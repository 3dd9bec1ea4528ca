import type { Color, Damage, VehicleType } from "@car-auction/rules/vocabulary";
import { BODIES, type Body } from "./bodies";

export const VIEWS = ["left", "front", "right", "rear"] as const;

export interface Drawing {
  vehicleType: VehicleType;
  view: (typeof VIEWS)[number];
  /** Null draws the grey silhouette that stands in for a photo. */
  color: Color | null;
  damage: Damage | null;
  backdrop: number;
}

const PAINTS: Record<Color, string> = {
  white: "#f3f5f7",
  black: "#23272e",
  silver: "#b7bec6",
  gray: "#6d757f",
  blue: "#1f5fb4",
  red: "#b9202c",
  green: "#25664a",
  brown: "#6b4731",
  beige: "#d2c3a4",
  gold: "#bd9c4f",
  orange: "#df6a1c",
  yellow: "#ecc027",
  purple: "#5a3a86",
  other: "#3f8590",
};
const SKIES = [
  ["#9fcdf2", "#eaf4fb"],
  ["#c3d0dc", "#f1f4f6"],
  ["#a9c3e6", "#fdeedc"],
  ["#86bfe8", "#e0f1f4"],
] as const;
const GROUND = 396;
const RUBBER = "#191c21";

function yard(backdrop: number): string {
  const [top, bottom] = SKIES[backdrop % SKIES.length] ?? SKIES[0];
  const trees = Array.from(
    { length: 15 },
    (_, n) => `<circle cx="${n * 58}" cy="268" r="${30 + ((n * 7 + backdrop * 5) % 5) * 8}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <linearGradient id="tar" x2="0" y2="1"><stop stop-color="#b4b8bc"/><stop offset="1" stop-color="#7d838a"/></linearGradient>
    <rect width="800" height="300" fill="url(#sky)"/><g fill="#86a793" opacity=".55">${trees.join("")}</g>
    <rect y="258" width="800" height="44" fill="#dde1e4"/><path d="M0 280H800" stroke="#c9ced3" stroke-width="44" stroke-dasharray="3 21"/>
    <rect y="300" width="800" height="200" fill="url(#tar)"/><path d="M90 430L20 500M710 430L780 500" stroke="#e9e4c8" stroke-width="6" opacity=".7"/>`;
}

function wheel(x: number, radius: number): string {
  const at = `cx="${x}" cy="${GROUND - radius}"`;
  const spokes = radius * 0.38;
  return `<circle ${at} r="${radius}" fill="${RUBBER}"/><circle ${at} r="${radius * 0.66}" fill="#cfd5db"/>
    <circle ${at} r="${spokes}" fill="none" stroke="#3b4149" stroke-width="${radius * 0.38}" stroke-dasharray="${spokes * 0.8} ${spokes * 0.457}"/>
    <circle ${at} r="${radius * 0.12}" fill="#7d858e"/>`;
}

function dent(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})"><path d="M-52 -8L-24 -30L-4 -14L22 -34L34 -8L56 4L30 18L34 40L2 26L-24 42L-30 16Z" opacity=".42"/>
    <path d="M-44 -6L-14 2L-4 -14M-14 2L2 26M-14 2L26 -4L50 4M26 -4L22 -30" fill="none" stroke="#fff" stroke-width="2.5" opacity=".65"/></g>`;
}

const painted = (outline: string, paint: string, details: string): string =>
  `<clipPath id="body"><path d="${outline}"/></clipPath><path d="${outline}" fill="${paint}"/><path d="${outline}" fill="url(#sheen)"/>
   <g clip-path="url(#body)">${details}</g>`;

function carSide(body: Body, paint: string, damage: Damage | null): string {
  const { waist, nose, tail, wheelRadius } = body;
  const dentAt: Partial<Record<Damage, number[]>> = {
    front: [nose + 44],
    rear: [tail - 40],
    front_and_rear: [nose + 44, tail - 40],
    side: [400],
    all_over: [nose + 44, 400, tail - 40],
    rollover: [330, 470],
  };
  const details = `<path d="${body.windows}" fill="url(#glass)" stroke="${RUBBER}" stroke-width="4" stroke-linejoin="round"/>
    ${body.pillars
      .map(
        (x) => `<path d="M${x} ${body.roof + 18}V${waist - 4}" stroke="${RUBBER}" stroke-width="9"/>
      <path d="M${x} ${waist}v84" stroke="#000" opacity=".25" stroke-width="2"/><rect x="${x - 40}" y="${waist + 18}" width="28" height="7" rx="3.5" opacity=".35"/>`,
      )
      .join("")}
    <path d="M${nose} ${waist + 38}Q400 ${waist + 4} ${tail} ${waist + 14}" fill="none" stroke="#fff" stroke-width="3" opacity=".3"/>
    <rect y="${GROUND - wheelRadius - 10}" width="800" height="40" opacity=".45"/>
    <path d="M${nose - 6} ${waist + 30}l66 -10l-14 22l-52 8Z" fill="#eef6ff"/><path d="M${tail + 6} ${waist + 16}h-46l10 20h36Z" fill="#d32630"/>
    ${body.wheels.map((x) => `<circle cx="${x}" cy="${GROUND - wheelRadius}" r="${wheelRadius + 10}" fill="#0d0f12"/>`).join("")}
    ${(damage && dentAt[damage]?.map((x) => dent(x, waist + 52)).join("")) ?? ""}`;
  return (
    painted(body.outline, paint, details) + body.wheels.map((x) => wheel(x, wheelRadius)).join("")
  );
}

function carEnd(
  { roof, waist }: Body,
  paint: string,
  end: "front" | "rear",
  damage: Damage | null,
): string {
  const top = roof - 30;
  const belt = waist - 16;
  const outline = `M228 356V${belt + 40}Q230 ${belt + 10} 256 ${belt}L290 ${top + 14}Q296 ${top} 320 ${top}H480Q504 ${top} 510 ${top + 14}L544 ${belt}Q570 ${belt + 10} 572 ${belt + 40}V356Q572 368 558 368H242Q228 368 228 356Z`;
  const lamp = end === "front" ? "#eef6ff" : "#d32630";
  const details = `<path d="M274 ${belt - 4}L304 ${top + 16}H496L526 ${belt - 4}Z" fill="url(#glass)" stroke="${RUBBER}" stroke-width="4" stroke-linejoin="round"/>
    <path d="M238 ${belt + 32}l80 10v20l-76 -6ZM562 ${belt + 32}l-80 10v20l76 -6Z" fill="${lamp}" stroke="${RUBBER}" stroke-width="2"/>
    ${end === "front" ? `<rect x="328" y="${belt + 40}" width="144" height="42" rx="12" fill="${RUBBER}"/><path d="M338 ${belt + 54}h124m-124 14h124" stroke="#69717a" stroke-width="3"/>` : ""}
    <rect y="342" width="800" height="30" opacity=".5"/><rect x="366" y="${end === "front" ? 330 : belt + 48}" width="68" height="24" rx="3" fill="#f4f4ee"/>
    ${damage === end || damage === "front_and_rear" || damage === "all_over" ? dent(300, belt + 70) : ""}`;
  return `<g fill="${RUBBER}"><rect x="240" y="330" width="56" height="66" rx="12"/><rect x="504" y="330" width="56" height="66" rx="12"/></g>
    <g fill="${paint}"><rect x="216" y="${belt - 22}" width="40" height="22" rx="9"/><rect x="544" y="${belt - 22}" width="40" height="22" rx="9"/></g>${painted(outline, paint, details)}`;
}

function motorcycle(paint: string, fromSide: boolean): string {
  if (!fromSide) {
    return `<rect x="380" y="268" width="40" height="128" rx="18" fill="${RUBBER}"/><path d="M368 320V190M432 320V190M310 168L360 186H440L490 168" fill="none" stroke="#59616b" stroke-width="11" stroke-linecap="round"/>
      ${painted("M346 200Q400 150 454 200L438 272H362Z", paint, '<circle cx="400" cy="222" r="22" fill="#eef6ff"/>')}`;
  }
  return `${wheel(250, 68) + wheel(550, 68)}<path d="M250 328L312 176L350 166M550 328L430 312" fill="none" stroke="#69717a" stroke-width="13" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M330 250H470L456 338H360Z" fill="#33383f"/><path d="M420 340L590 296" stroke="#cfd5db" stroke-width="16" stroke-linecap="round"/>
    ${painted("M280 214Q330 190 390 196Q424 202 440 232L596 208Q590 246 470 266L340 272Q300 256 280 214Z", paint, `<path d="M436 226L600 198V222L450 246Z" fill="${RUBBER}"/>`)}`;
}

function vehicle({ vehicleType, view, color, damage }: Drawing): string {
  const paint = PAINTS[color ?? "silver"];
  const fromSide = view === "left" || view === "right";
  const shadow = `<ellipse cx="400" cy="${GROUND}" rx="${(fromSide ? 330 : 200) * (vehicleType === "motorcycle" ? 0.65 : 1)}" ry="15" opacity=".35"/>`;
  if (vehicleType === "motorcycle") return shadow + motorcycle(paint, fromSide);
  return (
    shadow +
    (fromSide
      ? carSide(BODIES[vehicleType], paint, damage)
      : carEnd(BODIES[vehicleType], paint, view, damage))
  );
}

export function drawVehicle(drawing: Drawing): string {
  const flip = drawing.view === "right" ? 'transform="matrix(-1 0 0 1 800 0)"' : "";
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 500" width="800" height="500">
    <linearGradient id="sheen" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".3"/><stop offset=".5" stop-color="#fff" stop-opacity=".04"/><stop offset="1" stop-opacity=".28"/></linearGradient>
    <linearGradient id="glass" x2="1" y2="1"><stop stop-color="#62809c"/><stop offset="1" stop-color="#1b2733"/></linearGradient>
    ${drawing.color ? yard(drawing.backdrop) : '<rect width="800" height="500" fill="#d9e2ea"/>'}
    <g ${flip} opacity="${drawing.color ? 1 : 0.3}">${vehicle(drawing)}</g></svg>`;
}
