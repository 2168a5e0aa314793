import type { Lab } from '../../lib/colour/lab';

// Threads do not melt into a blend: each is still seen as a streak. These rules price how wrong that streak looks.

/** The shares of a thread's own squared error that are seen. Darker threads lie on top, where their links show too. */
const LIGHTER_SHARE = 0.03;
const DARKER_SHARE = 0.16;
const COLOUR_SHARE = 0.055;

/** Past `room`, in CIELAB units and wider by `roomPerChroma` in a vivid shade, the excess squared costs `cost`. */
const FOREIGN_HUE = { room: 10, roomPerChroma: 0.2, cost: 0.2 };
const DULLER = { room: 30, cost: 0.15 };
const LOUDER = { room: 30, roomPerChroma: 0.6, cost: 0.1 };

/**
 * People notice a wrong complexion sooner than any other wrong colour, so skin has a ladder of its own: creams, tans and
 * browns, with pinks at the pale end. Any other thread, be it a suit's grey or a tie's red, costs this much on it.
 */
const OFF_LADDER_COST = 18;
const LADDER = { leastHueDeg: 28, mostHueDeg: 90, leastChroma: 9, mostChroma: 57, paleFrom: 75, blackUpTo: 15 };

/** A thread this much lighter or darker than its shade reads as a stray line. Less so if the set has nothing nearer. */
const STRAY = { room: 23.8, cost: 13, costIfNearest: 0.1 };
/** To count as nearer, a thread may be at most this far past the room for hue and loudness. */
const KIN_SLACK = 8;
/** A dark green or olive spoils a coat that is not itself plainly green, however well it would blend. */
const GREENER = { room: 3, cost: 5, mostCost: 250, plainlyGreen: 7, belowLightness: 75 };

/** A shade's colour, and the weights by which CIEDE2000 judges errors near it. */
export interface ShadeScales {
  chroma: number;
  /** The direction of its hue. */
  hueA: number;
  hueB: number;
  /** A tinge of red or green tells more in a neutral colour. */
  redScale: number;
}

export function shadeScales([, a, b]: Lab): ShadeScales {
  const chroma = Math.sqrt(a * a + b * b);
  return {
    chroma,
    hueA: chroma > 0 ? a / chroma : 1,
    hueB: chroma > 0 ? b / chroma : 0,
    redScale: 1 + 0.5 / (1 + (chroma / 25) ** 4),
  };
}

/** Above zero for greens, and for the olives that a dark yellow turns into. */
function greenness(a: number, b: number): number {
  return 0.1 * b - a;
}

export function isOnSkinLadder([lightness, a, b]: Lab): boolean {
  const [chroma, hueDeg] = [Math.hypot(a, b), (180 * Math.atan2(b, a)) / Math.PI];
  const isPale = lightness >= LADDER.paleFrom;
  if (chroma < LADDER.leastChroma) return lightness <= LADDER.blackUpTo || isPale;
  return chroma <= LADDER.mostChroma && hueDeg >= (isPale ? 0 : LADDER.leastHueDeg) && hueDeg <= LADDER.mostHueDeg;
}

function beyond(amount: number, room: number, cost: number): number {
  return amount > room ? cost * (amount - room) * (amount - room) : 0;
}

export interface StreakThreads {
  /** Three numbers a thread. */
  labs: Float32Array;
  onSkinLadder: boolean[];
  /** Room for one number a thread. */
  streaks: Float32Array;
}

/**
 * Writes to `streaks` what one step of each thread costs where it lies in a shade, in squared colour error.
 */
export function priceStreaks(
  lab: Lab,
  scales: ShadeScales,
  isSkin: boolean,
  { labs: threadLabs, onSkinLadder, streaks }: StreakThreads,
): void {
  const { chroma, hueA, hueB, redScale } = scales;
  // A face in a black and white photo, or under a coloured lamp, is like any other surface.
  const hasLadder = isSkin && chroma >= LADDER.leastChroma && lab[1] > 0 && lab[2] > 0;
  const { sqrt } = Math;
  const richness = sqrt(redScale * redScale * lab[1] * lab[1] + lab[2] * lab[2]);
  const green = greenness(lab[1], lab[2]);
  const greenRoom = Math.max(0, GREENER.room + green) + 4 * Math.max(0, green - GREENER.plainlyGreen);
  const foreignRoom = FOREIGN_HUE.room + FOREIGN_HUE.roomPerChroma * chroma;
  const loudRoom = LOUDER.room + LOUDER.roomPerChroma * chroma;
  let nextLighter = Infinity;
  let nextDarker = Infinity;
  for (let thread = 0; thread < streaks.length; thread++) {
    const lightness = threadLabs[3 * thread];
    const a = threadLabs[3 * thread + 1];
    const b = threadLabs[3 * thread + 2];
    const lighter = lightness - lab[0];
    const along = a * hueA + b * hueB;
    const across = b * hueA - a * hueB;
    const offHue = sqrt(across * across + (along < 0 ? along * along : 0));
    // As in CIEDE2000, a richer thread is nearer than a duller one, and lightness tells most in the middle.
    const ownRichness = sqrt(redScale * redScale * a * a + b * b);
    const chromaGap = (ownRichness - richness) / (1 + 0.0225 * (ownRichness + richness));
    const hueScale = 1 + 0.0055 * (ownRichness + richness);
    const hueGapSquared =
      (2 * (ownRichness * richness - redScale * redScale * a * lab[1] - b * lab[2])) / (hueScale * hueScale);
    const fromMiddle = (lightness + lab[0]) / 2 - 50;
    const lightGap = lighter / (1 + 0.015 * (fromMiddle < 0 ? -fromMiddle : fromMiddle));
    const olive = lightness < GREENER.belowLightness ? beyond(greenness(a, b), greenRoom, GREENER.cost) : 0;
    streaks[thread] =
      (lighter < 0 ? DARKER_SHARE : LIGHTER_SHARE) * lightGap * lightGap +
      COLOUR_SHARE * (chromaGap * chromaGap + hueGapSquared) +
      beyond(offHue, foreignRoom, FOREIGN_HUE.cost) +
      (along < chroma
        ? beyond(chroma - along, DULLER.room, DULLER.cost)
        : beyond(along - chroma, loudRoom, LOUDER.cost)) +
      (hasLadder && !onSkinLadder[thread] ? OFF_LADDER_COST : 0) +
      (olive < GREENER.mostCost ? olive : GREENER.mostCost);
    if (offHue > foreignRoom + KIN_SLACK || along - chroma > loudRoom + KIN_SLACK) continue;
    if (lighter >= 0 && lighter < nextLighter) nextLighter = lighter;
    if (lighter < 0 && -lighter < nextDarker) nextDarker = -lighter;
  }
  const [lightRoom, darkRoom] = [nextLighter, nextDarker].map((gap) =>
    gap > STRAY.room && gap < Infinity ? gap : STRAY.room,
  );
  for (let thread = 0; thread < streaks.length; thread++) {
    const lighter = threadLabs[3 * thread] - lab[0];
    const gap = lighter < 0 ? -lighter : lighter;
    if (gap <= STRAY.room) continue;
    streaks[thread] +=
      beyond(gap, STRAY.room, STRAY.costIfNearest) + beyond(gap, lighter < 0 ? darkRoom : lightRoom, STRAY.cost);
  }
}
