import type { VehicleType } from "@car-auction/rules/vocabulary";

/** A car's side, facing left, on an 800 × 500 canvas whose ground is at 396. */
export interface Body {
  outline: string;
  windows: string;
  pillars: number[];
  wheels: [front: number, rear: number];
  wheelRadius: number;
  roof: number;
  waist: number;
  nose: number;
  tail: number;
}

export const BODIES: Record<Exclude<VehicleType, "motorcycle">, Body> = {
  sedan: {
    outline:
      "M92 340Q86 306 102 290Q134 268 250 256Q306 204 368 194Q470 184 532 202Q582 222 618 250Q690 254 704 268Q716 304 708 340Q706 358 688 358H110Q94 358 92 340Z",
    windows: "M280 257Q324 213 372 206Q466 197 524 213Q558 229 582 251Z",
    pillars: [425, 528],
    wheels: [215, 585],
    wheelRadius: 47,
    roof: 190,
    waist: 256,
    nose: 94,
    tail: 708,
  },
  suv: {
    outline:
      "M95 330Q88 287 104 264Q132 242 242 230Q288 172 338 162Q520 150 640 164Q672 192 696 238Q712 282 704 330Q702 348 686 348H112Q97 348 95 330Z",
    windows: "M272 231Q308 183 345 175Q510 164 620 176Q638 196 648 218Z",
    pillars: [420, 545],
    wheels: [218, 582],
    wheelRadius: 54,
    roof: 156,
    waist: 230,
    nose: 96,
    tail: 704,
  },
  pickup: {
    outline:
      "M72 328Q66 270 80 248Q106 228 218 223Q254 162 292 153H476Q496 155 500 225H724Q732 280 726 328Q724 342 710 342H86Q74 342 72 328Z",
    windows: "M248 223Q274 173 302 167H468Q480 186 481 223Z",
    pillars: [378],
    wheels: [182, 600],
    wheelRadius: 56,
    roof: 150,
    waist: 223,
    nose: 72,
    tail: 728,
  },
  van: {
    outline:
      "M90 338Q84 298 100 278Q128 254 200 240Q270 164 340 152Q560 142 662 154Q696 192 708 262V338Q706 356 690 356H106Q92 356 90 338Z",
    windows: "M234 240Q290 176 346 166Q550 157 646 167Q666 197 672 228Z",
    pillars: [392, 538],
    wheels: [205, 590],
    wheelRadius: 48,
    roof: 146,
    waist: 238,
    nose: 92,
    tail: 708,
  },
};
