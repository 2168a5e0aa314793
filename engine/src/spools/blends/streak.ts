import type { Lab } from '../../lib/colour/lab';

// Threads do not melt into a blend: each is still seen as a streak. These rules price how wrong that streak looks.

/** The shares of a thread's own squared error that are seen. Darker threads lie on top, where their links show too. */
const LIGHTER_SHARE = 0.05;
const DARKER_SHARE = 0.085;
const COLOUR_SHARE = 0.08;

/** Past `room`, in CIELAB units and wider by `roomPerChroma` in a vivid shade, the excess squared costs `cost`. */
const STRAY = { room: 22, cost: 0.3 };
const FOREIGN_HUE = { room: 5, roomPerChroma: 0.2, cost: 0.3 };
const DULLER = { roomPerChroma: 0.4, cost: 0.06, costOnSkin: 0.3 };
const LOUDER = { room: 14, roomPerChroma: 0.6, cost: 0.2 };
/** A dark green or olive spoils a coat that is not itself plainly green, however well it would blend. */
const GREENER = { room: 3, cost: 5, mostCost: 250, plainlyGreen: 7, belowLightness: 75 };

/** One shade, prepared for pricing many threads. */
export interface StreakRules {
  lightness: number;
  chroma: number;
  /** The direction of its hue. */
  hueA: number;
  hueB: number;
  /** As in CIEDE2000, the eye forgives more in a vivid colour. */
  chromaScale: number;
  hueScale: number;
  greenRoom: number;
  dullCost: number;
}

/** Above zero for greens, and for the olives that a dark yellow turns into. */
export function greenness(a: number, b: number): number {
  return 0.1 * b - a;
}

export function streakRules([lightness, a, b]: Lab, isSkin: boolean): StreakRules {
  const chroma = Math.sqrt(a * a + b * b);
  const green = greenness(a, b);
  return {
    lightness,
    chroma,
    hueA: chroma > 0 ? a / chroma : 1,
    hueB: chroma > 0 ? b / chroma : 0,
    chromaScale: 1 / (1 + 0.045 * chroma),
    hueScale: 1 / (1 + 0.015 * chroma),
    dullCost: isSkin ? DULLER.costOnSkin : DULLER.cost,
    greenRoom: GREENER.room + Math.max(-GREENER.room, green) + 4 * Math.max(0, green - GREENER.plainlyGreen),
  };
}

function beyond(amount: number, room: number, cost: number): number {
  return amount > room ? cost * (amount - room) * (amount - room) : 0;
}

/** The cost, in squared colour error, of one step of a thread of this colour lying in the shade. */
export function streakOf(rules: StreakRules, lightness: number, a: number, b: number): number {
  const { chroma, hueA, hueB } = rules;
  const lighter = lightness - rules.lightness;
  const along = a * hueA + b * hueB;
  const across = b * hueA - a * hueB;
  const chromaGap = (along - chroma) * rules.chromaScale;
  const hueGap = across * rules.hueScale;
  const offHue = Math.sqrt(across * across + (along < 0 ? along * along : 0));
  const green = lightness < GREENER.belowLightness ? beyond(greenness(a, b), rules.greenRoom, GREENER.cost) : 0;
  return (
    (lighter < 0 ? DARKER_SHARE : LIGHTER_SHARE) * lighter * lighter +
    COLOUR_SHARE * (chromaGap * chromaGap + hueGap * hueGap) +
    beyond(lighter < 0 ? -lighter : lighter, STRAY.room, STRAY.cost) +
    beyond(offHue, FOREIGN_HUE.room + FOREIGN_HUE.roomPerChroma * chroma, FOREIGN_HUE.cost) +
    beyond(chroma - along, DULLER.roomPerChroma * chroma, rules.dullCost) +
    beyond(along - chroma, LOUDER.room + LOUDER.roomPerChroma * chroma, LOUDER.cost) +
    (green < GREENER.mostCost ? green : GREENER.mostCost)
  );
}
