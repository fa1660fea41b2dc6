/**
 * Rounds half away from zero on the decimal value, which `toFixed` and `Math.round` do not:
 * 1.005 is stored a hair below the half, and still goes to 1.01.
 */
export function roundTo(value: number, places: number): number {
  const scale = 10 ** places;
  const scaled = Number((Math.abs(value) * scale).toPrecision(15));
  const rounded = Math.round(scaled) / scale;
  return value < 0 && rounded !== 0 ? -rounded : rounded;
}
