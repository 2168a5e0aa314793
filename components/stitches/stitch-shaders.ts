import { DIRECTION_STEPS, LENGTH_STEPS, LONGEST_STITCH_MM, QUAD_MARGIN_MM } from './stitch-quads';

/** Unpacks what stitchQuads wrote. Distances are millimetres from the stitch's middle. */
const PRELUDE = `
uniform float3 colour;
uniform float2 light;
uniform float pixelMm;
uniform float holesSewn;

struct Stitch { float hole; float2 direction; float halfLength; float along; float across; };

Stitch unpack(float2 point) {
  float2 cell = floor(point / 2.0);
  float2 offset = point - 2.0 * cell - 1.0;
  float lengthStep = floor((cell.y + 0.5) / ${DIRECTION_STEPS}.0);
  float angle = (cell.y - lengthStep * ${DIRECTION_STEPS}.0) * 3.14159 / ${DIRECTION_STEPS - 1}.0;
  float halfLength = ${LONGEST_STITCH_MM / 2} * lengthStep * lengthStep / ${LENGTH_STEPS ** 2}.0;
  float2 place = 2.0 * offset * float2(halfLength + ${QUAD_MARGIN_MM}, ${QUAD_MARGIN_MM});
  return Stitch(cell.x, float2(cos(angle), sin(angle)), halfLength, place.x, place.y);
}

float coverage(float distance, float radius) {
  return saturate((radius - distance) / pixelMm + 0.5);
}

// 1 where something this small spans several pixels, 0 where it would only flicker.
float visibility(float sizeMm) {
  return saturate(sizeMm / pixelMm * 0.5 - 0.5);
}
`;

/** A flat line with a fine edge, and a dot at each hole once they can be told apart. */
export const PLAN_SHADER = `${PRELUDE}
const float RADIUS = 0.16;

half4 main(float2 point) {
  Stitch s = unpack(point);
  if (s.hole >= holesSewn) return half4(0);
  float fromEnd = s.halfLength - abs(s.along);
  float distance = length(float2(min(fromEnd, 0.0), s.across));
  float3 mark = dot(colour, float3(0.3, 0.6, 0.1)) < 0.16 ? colour + 0.3 : colour * 0.55;
  float edge = 1.0 - coverage(distance, RADIUS - 0.035);
  float hole = coverage(length(float2(fromEnd, s.across)), 0.085) * visibility(0.12);
  float3 paint = mix(colour, mark, max(0.5 * edge, hole));
  return half4(paint, 1.0) * coverage(distance, RADIUS);
}`;

/**
 * A round two-ply thread that arches between its holes. Its sheen is a fibre's: brightest where the fibre lies square
 * to the half-way vector between light and eye, so it depends on the stitch's direction.
 */
export const THREAD_SHADER = `${PRELUDE}
const float RADIUS = 0.2;
const float PLY_MM = 0.62;

float random(float seed) {
  return fract(sin(seed * 12.9898) * 437.585);
}

half4 main(float2 point) {
  Stitch s = unpack(point);
  if (s.hole >= holesSewn) return half4(0);
  float2 sideways = float2(-s.direction.y, s.direction.x);
  float2 lit = float2(dot(light, s.direction), dot(light, sideways));
  float chance = random(s.hole) - 0.5;
  float otherChance = random(s.hole + 0.37) - 0.5;

  // Shape: pinched and sunk at the holes, a little bowed and plumper where it floats.
  float fromEnd = s.halfLength - abs(s.along);
  float place = clamp(s.along / s.halfLength, -1.0, 1.0);
  float sunk = exp(-max(fromEnd, 0.0) / 0.22);
  float across = s.across - 0.06 * otherChance * (1.0 - place * place);
  float plyPhase = 6.2832 * ((s.along + 1.7 * across) / PLY_MM + 7.0 * chance);
  float ply = sin(plyPhase) * visibility(PLY_MM * 0.4);
  float radius = RADIUS * (1.0 - 0.3 * sunk) * (1.0 + 0.05 * ply + 0.025 * min(s.halfLength, 3.0));
  float2 fromAxis = float2(min(fromEnd - 0.05, 0.0), across);
  float thread = coverage(length(fromAxis), radius);

  float2 fromShadow = float2(s.along + 0.1 * lit.x, across);
  fromShadow.x = max(abs(fromShadow.x) - s.halfLength, 0.0);
  float shadow = 1.0 - smoothstep(0.06, 0.42, length(fromShadow));
  shadow *= shadow * (0.27 + 0.2 * sunk);

  // Light, in the stitch's own frame: x along it, y across it, z up.
  float roundness = mix(0.45, 1.0, visibility(2.0 * RADIUS));
  float side = clamp(across / radius, -1.0, 1.0) * roundness;
  float top = sqrt(1.0 - 0.9 * side * side);
  float slope = -0.3 * place - 0.9 * sign(place) * sunk + 0.09 * chance + 0.07 * cos(plyPhase) * visibility(PLY_MM * 0.4);
  // Each row of a fill hides one side of the row before. Unlike sides would shade a fill by the way it was sewn.
  float3 normal = normalize(float3(-slope * top, 0.08 * side, top));
  float3 fibre = normalize(float3(1.0, -0.1 * top, slope));
  float3 toLight = float3(lit, sqrt(max(1.0 - dot(lit, lit), 0.05)));
  float3 halfway = normalize(toLight + float3(0, 0, 1));

  float filaments = 1.0 + 0.12 * sin(75.0 * (across + 0.3 * s.along) + 9.0 * chance) * visibility(0.07);
  float openness = (1.0 - 0.5 * sunk) * mix(0.62, 1.0, top) * (0.95 + 0.07 * ply) * (1.0 + 0.1 * otherChance);
  float offPeak = dot(fibre, halfway);
  float facing = saturate(dot(normal, halfway));
  float glow = exp(-offPeak * offPeak / 0.09) * facing * facing * filaments;
  float glint = exp(-offPeak * offPeak / 0.02) * pow(facing, 9.0) * filaments * (0.8 + 0.35 * ply);

  float3 dye = colour * colour * 0.97 + 0.008;
  float lightness = dot(dye, float3(0.3, 0.6, 0.1));
  float sheen = mix(0.9, 0.24, lightness);
  float3 linear = dye * (mix(0.48, 0.7, lightness) + 0.38 * saturate(dot(normal, toLight)) + sheen * glow);
  linear = (linear + glint * (0.11 + 0.36 * colour * (1.0 - lightness))) * mix(openness, 1.0, 0.35 * lightness);
  // Sheen that a bright dye has no room for turns white, as it does in a photograph.
  float excess = max(max(linear.r, max(linear.g, linear.b)) - 1.0, 0.0);
  float3 paint = sqrt(min(linear + 0.1 * excess, 1.0));
  return mix(half4(colour * 0.48, 1.0) * shadow, half4(paint, 1.0), thread);
}`;
