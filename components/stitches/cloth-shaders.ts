import type { Fabric } from '@embroidery/engine/design';

/** The side of the square that repeats. */
export const CLOTH_TILE_MM = 28;

const PRELUDE = `
uniform float sidePx;

// Every noise repeats with the tile, so that it has no seam.
float random(float2 cell, float2 period) {
  float3 mixed = fract(mod(cell, period).xyx * float3(0.1031, 0.1030, 0.0973) + period.yxy * 0.0137);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z) - 0.5;
}

float noise(float2 tile, float2 period) {
  float2 cell = floor(tile * period);
  float2 blend = smoothstep(0.0, 1.0, fract(tile * period));
  return mix(
    mix(random(cell, period), random(cell + float2(1, 0), period), blend.x),
    mix(random(cell + float2(0, 1), period), random(cell + 1.0, period), blend.x), blend.y);
}

float dome(float offset) {
  return sqrt(saturate(1.0 - offset * offset));
}

float2 wander(float2 tile, float period) {
  return float2(noise(tile, float2(period, period + 2.0)), noise(tile, float2(period + 3.0, period)));
}
`;

/** Each gives how much light a point returns, and how much of it is undyed yarn. */
const WEAVES: Record<Fabric, string> = {
  woven: `
float2 weave(float2 tile) {
  float2 yarn = tile * 64.0 + 0.5 * wander(tile, 9.0);
  float2 slub = float2(noise(tile, float2(64, 9)), noise(tile, float2(8, 64)));
  float2 body = float2(dome((fract(yarn.x) - 0.5) * (2.2 - slub.x)), dome((fract(yarn.y) - 0.5) * (2.2 - slub.y)));
  float2 rise = cos(3.14159 * (yarn.yx - 0.5 + floor(yarn))) * float2(0.25, -0.25) + 0.75;
  float2 height = body * rise * (1.0 + 0.28 * slub);
  return float2(0.76 + 0.27 * max(height.x, height.y), 0.0);
}`,
  knit: `
float2 weave(float2 tile) {
  float2 loops = tile * float2(32, 42) + 0.22 * wander(tile, 8.0);
  float leg = abs(fract(loops.x) - 0.5) * 2.0;
  float course = loops.y + 1.15 * leg;
  float height = dome((leg - 0.5) * 1.9) * (0.35 + 0.65 * dome((fract(course) - 0.5) * 2.0));
  float heather = noise(tile, float2(7, 42)) + random(floor(float2(2.0 * loops.x, course)), float2(64, 42));
  return float2(0.72 + 0.3 * height + 0.05 * heather, 0.0);
}`,
  towel: `
float2 weave(float2 tile) {
  float2 pile = tile * 28.0 + 0.6 * wander(tile, 30.0);
  float height = 0.0;
  for (int i = 0; i < 18; i++) {
    float layer = floor(float(i) / 9.0);
    float2 cell = floor(pile) + float2(mod(float(i), 3.0), mod(floor(float(i) / 3.0), 3.0)) - 1.0;
    float2 seed = cell + layer * float2(7, 11);
    float2 centre = cell + 0.5 + float2(random(seed, float2(28)), random(seed + 5.0, float2(28)));
    float angle = 6.0 * random(seed + 9.0, float2(28));
    float2 way = float2(cos(angle), sin(angle));
    float2 offset = pile - centre;
    float2 local = float2(dot(offset, way), dot(offset, float2(-way.y, way.x)));
    float yarn = 1.0 - smoothstep(0.0, 0.42, abs(length(local * float2(0.8, 1.25)) - 0.3));
    height = max(height, yarn * (0.7 + 0.55 * local.x + 0.4 * random(seed + 3.0, float2(28))));
  }
  return float2(0.8 + 0.21 * height + 0.04 * noise(tile, float2(70)), 0.0);
}`,
  denim: `
float2 weave(float2 tile) {
  float2 yarn = tile * float2(80, 60) + 0.4 * wander(tile, 10.0);
  float2 cell = floor(yarn);
  float along = mod(yarn.y + cell.x, 4.0);
  float warp = dome((fract(yarn.x) - 0.5) * 1.8) * dome((along - 1.5) / 1.65);
  float weft = dome((fract(yarn.y) - 0.5) * 2.2) * step(3.0, along) * dome((fract(yarn.x) - 0.5) * 2.0);
  float fade = noise(tile, float2(80, 4)) + 0.8 * noise(tile, float2(80, 20));
  float undyed = weft * (0.2 + 0.2 * random(cell, float2(80, 60))) + warp * max(0.24 * fade + 0.02, 0.0);
  return float2(0.58 + 0.5 * max(warp, 0.7 * weft), undyed);
}`,
};

/** Draws one tile of a fabric without colour: red is half the light returned, green the undyed share. */
export function weaveShader(fabric: Fabric): string {
  return `${PRELUDE}${WEAVES[fabric]}
half4 main(float2 point) {
  float2 tile = point / sidePx;
  float2 cloth = weave(tile);
  float fuzz = 0.05 * noise(tile, float2(300));
  return half4(0.5 * (cloth.x + fuzz), cloth.y, 0.0, 1.0);
}`;
}

/** Dyes the tile and lights it: the side of each yarn that faces the light is brighter. Points are millimetres. */
export const CLOTH_SHADER = `
uniform shader tile;
uniform float3 colour;
uniform float2 light;
uniform float pxPerMm;

half4 main(float2 point) {
  half2 cloth = tile.eval(point * pxPerMm).rg;
  half relief = cloth.r - tile.eval((point + 0.12 * light) * pxPerMm).r;
  // The tile again, much larger and askew, breaks up its own repeat.
  half mottle = tile.eval(float2x2(0.8, 0.6, -0.6, 0.8) * point * pxPerMm * 0.11).r - 0.45;
  float falloff = 1.0 + 0.05 * clamp(dot(point, light) / 60.0, -1.0, 1.0);
  float shade = (2.0 * cloth.r + 0.6 * relief + 0.1 * mottle) * falloff;
  return half4(min(mix(colour * 0.96 + 0.04, float3(0.9), cloth.g) * shade, 1.0), 1.0);
}`;
