import { describeColour } from './family';
import type { Lab } from './lab';

const HUE_NAMES: [belowDeg: number, name: string][] = [
  [15, 'red'],
  [42, 'orange'],
  [68, 'yellow'],
  [165, 'green'],
  [195, 'teal'],
  [255, 'blue'],
  [300, 'purple'],
  [345, 'pink'],
  [361, 'red'],
];

/** What people would call a colour, such as "Dark green". */
export function plainColourName(lab: Lab): string {
  const { chroma, wheelHueDeg } = describeColour(lab);
  const [lightness] = lab;
  if (chroma < 7 && (lightness < 15 || lightness > 92)) return lightness < 15 ? 'Black' : 'White';
  const hue = chroma < 7 ? 'grey' : HUE_NAMES.find(([belowDeg]) => wheelHueDeg < belowDeg)![1];
  return `${lightness < 35 ? 'Dark' : lightness > 75 ? 'Light' : 'Mid'} ${hue}`;
}
