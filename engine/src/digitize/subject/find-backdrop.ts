import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { channelGap, commonestColour, isNeutral, medianColour, rgbAt, shareOf } from '../picture/pixels';
import { findUnevenBackdrop } from './uneven-backdrop';

/** A background that can be told by colour. Its colours lie between `dark` and `light`, which are equal when it is flat. */
export interface Backdrop {
  dark: Rgb;
  light: Rgb;
  /** How far its own pixels stray from those colours. */
  noise: number;
  /** The side of a square, when it is a checkerboard painted to imitate transparency. */
  squarePx?: number;
  /** A small picture of it, when its colour changes from place to place. */
  shades?: Picture;
}

const FLAT_TOLERANCE = 14;
const LEAST_BORDER_SHARE = 0.5;
const MOST_SAMPLES_PER_SIDE = 320;
/** Exports and screenshots often have a hairline around them. */
const INSET_SHARE = 0.003;

/** A ground whose shades along the border differ by more than this is not flat. */
const MOST_FLAT_UNEVENNESS = 4;

/** Art runs off the picture where it covers this share of a side, and as much of it this far in. */
const LEAST_BLEED_SHARE = 0.06;
const BLEED_INSET_SHARE = 0.03;
const BLEED_SLACK_SHARE = 0.025;
const LEAST_WHITE = 235;

const TONE_TOLERANCE = 6;
const LEAST_TONE_SHARE = 0.15;
const LEAST_SQUARES = 10;
const LEAST_SQUARE_PX = 4.5;
const LEAST_CHECKERED_SHARE = 0.35;
const MOST_TONE_GAP = 110;

/** The colours along each side, starting from its corner, and how many pixels apart they were taken. */
function borderSides(picture: Picture, insetShare = INSET_SHARE): { colours: Rgb[]; stepPx: number }[] {
  const { width, height } = picture;
  const inset = Math.floor(insetShare * Math.min(width, height));
  const [across, down] = [width - 2 * inset, height - 2 * inset];
  const topLeft = inset * width + inset;
  const bottomRight = width * height - 1 - topLeft;
  const walks = [
    [topLeft, 1, across],
    [topLeft + across - 1, width, down],
    [bottomRight, -1, across],
    [bottomRight - across + 1, -width, down],
  ];
  return walks.map(([start, stride, lengthPx]) => {
    const stepPx = Math.ceil(lengthPx / MOST_SAMPLES_PER_SIDE);
    const length = Math.ceil(lengthPx / stepPx);
    return { colours: Array.from({ length }, (_, i) => rgbAt(picture, start + i * stepPx * stride)), stepPx };
  });
}

/** The lengths of the stretches between changes from one tone to the other. */
function stretchesPx(colours: Rgb[], stepPx: number, middleTone: number): number[] {
  const isLight = colours.map((colour) => colour[1] > middleTone);
  const changes = isLight.flatMap((light, i) => (i > 0 && light !== isLight[i - 1] ? [i] : []));
  return changes.slice(1).map((at, i) => (at - changes[i]) * stepPx);
}

function findCheckerboard(sides: ReturnType<typeof borderSides>): Backdrop | undefined {
  const border = sides.flatMap(({ colours }) => colours);
  const greys = border.filter(isNeutral).sort((one, other) => one[1] - other[1]);
  if (greys.length < LEAST_BORDER_SHARE * border.length) return undefined;
  const [dark, light] = [0.2, 0.8].map((rank) => greys[Math.floor(rank * greys.length)]);
  const toneGap = light[1] - dark[1];
  const isCommon = (tone: Rgb): boolean =>
    shareOf(border, (colour) => channelGap(colour, tone) <= TONE_TOLERANCE) >= LEAST_TONE_SHARE;
  if (toneGap <= 1.5 * TONE_TOLERANCE || toneGap > MOST_TONE_GAP || !isCommon(dark) || !isCommon(light))
    return undefined;

  const stretches = sides.flatMap(({ colours, stepPx }) => stretchesPx(colours, stepPx, dark[1] + toneGap / 2));
  const typicalPx = [...stretches].sort((one, other) => one - other)[stretches.length >> 1];
  const slackPx = Math.max(...sides.map(({ stepPx }) => stepPx));
  const squares = stretches.filter((lengthPx) => Math.abs(lengthPx - typicalPx) <= slackPx);
  if (squares.length < Math.max(LEAST_SQUARES, 0.75 * stretches.length)) return undefined;
  const squarePx = squares.reduce((sum, side) => sum + side) / squares.length;
  // Noise on a grey gradient crosses the middle tone too, but only here and there, and every few samples.
  const rimPx = sides.reduce((sum, { colours, stepPx }) => sum + colours.length * stepPx, 0);
  if (squarePx < LEAST_SQUARE_PX || squarePx * squares.length < LEAST_CHECKERED_SHARE * rimPx) return undefined;
  return { dark, light, noise: TONE_TOLERANCE, squarePx };
}

function findFlat(sides: ReturnType<typeof borderSides>): Backdrop | undefined {
  const border = sides.flatMap(({ colours }) => colours);
  const corners = sides.map(({ colours }) => colours[0]);
  const commonest = commonestColour(border, FLAT_TOLERANCE);
  const isFlat = commonest.share >= LEAST_BORDER_SHARE;
  // A rounded badge that fills the picture leaves its background only the corners.
  const cornersAgree = corners.every((corner) => channelGap(corner, corners[0]) <= FLAT_TOLERANCE / 2);
  const isBadge = cornersAgree && channelGap(corners[0], commonest.rgb) > 2 * FLAT_TOLERANCE;
  if (!isFlat && !isBadge) return undefined;
  const rgb = isBadge ? medianColour(corners) : commonest.rgb;
  const gaps = Uint8Array.from(border, (colour) => channelGap(colour, rgb)).filter((gap) => gap <= 2 * FLAT_TOLERANCE);
  const noise = isBadge ? 0 : gaps.sort()[Math.floor(0.85 * gaps.length)];
  return { dark: rgb, light: rgb, noise };
}

/**
 * Whether a colour is the field of a flag or label, which bands run across from edge to edge. A logo that is cropped
 * tight only touches the edges. White is ground, unless a cross quarters it.
 */
function isField(picture: Picture, { light }: Backdrop): boolean {
  const [outer, inner] = [INSET_SHARE, BLEED_INSET_SHARE].map((insetShare) =>
    borderSides(picture, insetShare).map(({ colours, stepPx }) => {
      const isArt = colours.map((colour) => channelGap(colour, light) > 4 * FLAT_TOLERANCE);
      const count = isArt.filter(Boolean).length;
      const isOneBand = !isArt[0] && isArt.lastIndexOf(true) - isArt.indexOf(true) < count;
      return { bleedPx: stepPx * count, sidePx: stepPx * colours.length, isOneBand };
    }),
  );
  const bleeds = outer.map(
    ({ bleedPx, sidePx }, side) =>
      bleedPx >= LEAST_BLEED_SHARE * sidePx && Math.abs(bleedPx - inner[side].bleedPx) <= BLEED_SLACK_SHARE * sidePx,
  );
  if (Math.min(...light) >= LEAST_WHITE) return outer.every(({ isOneBand }, side) => isOneBand && bleeds[side]);
  return (bleeds[0] && bleeds[2]) || (bleeds[1] && bleeds[3]);
}

/** Reads the background off the picture's border. Art that fills the picture has none. */
export function findBackdrop(picture: Picture): Backdrop | undefined {
  const sides = borderSides(picture);
  const checkerboard = findCheckerboard(sides);
  if (checkerboard) return checkerboard;
  const flat = findFlat(sides);
  const isExact =
    flat &&
    shareOf(
      sides.flatMap(({ colours }) => colours),
      (colour) => channelGap(colour, flat.light) <= 2,
    ) > 0.8;
  const uneven = isExact ? undefined : findUnevenBackdrop(picture);
  if (uneven && (!flat || uneven.unevenness > MOST_FLAT_UNEVENNESS)) {
    const { middle, noise, shades } = uneven;
    return { dark: middle, light: middle, noise: noise + MOST_FLAT_UNEVENNESS, shades };
  }
  return flat && !isField(picture, flat) ? flat : undefined;
}
