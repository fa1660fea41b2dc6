/** A ratio of whole numbers of any size. The denominator is above 0. */
export type Fraction = readonly [numerator: bigint, denominator: bigint];

export type Operation = "+" | "-" | "*" | "/";

// Written as calls, because the oldest Hermes that runs the tests has no BigInt literals.
const ZERO = BigInt(0);
const ONE = BigInt(1);
const TWO = BigInt(2);

function powerOfTen(exponent: number): bigint {
  return BigInt("1" + "0".repeat(exponent));
}

/** The decimal that was typed, such as 1/10 for 0.1, rather than its nearest binary neighbour. */
export function toFraction(value: number): Fraction {
  const [mantissa = "", exponent = "0"] = String(value).split("e");
  const [whole = "", decimals = ""] = mantissa.split(".");
  const digits = BigInt(whole + decimals);
  const shift = Number(exponent) - decimals.length;
  return shift < 0 ? [digits, powerOfTen(-shift)] : [digits * powerOfTen(shift), ONE];
}

export function combine([a, b]: Fraction, operation: Operation, [c, d]: Fraction): Fraction {
  switch (operation) {
    case "+":
      return [a * d + c * b, b * d];
    case "-":
      return [a * d - c * b, b * d];
    case "*":
      return [a * c, b * d];
    case "/":
      return c < ZERO ? [-a * d, -b * c] : [a * d, b * c];
  }
}

export function signOf([numerator]: Fraction): number {
  return numerator === ZERO ? 0 : numerator < ZERO ? -1 : 1;
}

/** Rounds half away from zero. */
export function roundFraction([numerator, denominator]: Fraction, places: number): number {
  const size = numerator < ZERO ? -numerator : numerator;
  const units = (TWO * size * powerOfTen(places) + denominator) / (TWO * denominator);
  return Number(`${numerator < ZERO ? -units : units}e-${places}`);
}
