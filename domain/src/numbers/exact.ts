import {
  combine,
  type Fraction,
  type Operation,
  roundFraction,
  signOf,
  toFraction,
} from "./fraction";

/** Several times what one floating-point step can lose, so that the bounds need no care of their own. */
const SLACK = 4 * Number.EPSILON;
/** Covers a step that underflows. */
const TINY = 1e-300;

/**
 * A figure that rounds and compares as exact decimal arithmetic would.
 *
 * It is worked in floating point with a bound on the error, and remembers how it was reached.
 * Only when the bound leaves a rounding or a sign in doubt, as on an exact half cent, is it worked
 * again in fractions. So a whole fleet is priced at nearly the speed of plain numbers.
 *
 * A figure reached from a blank is unknown: it rounds to null and can name the blanks behind it.
 */
export class Exact {
  private fraction: Fraction | undefined;

  constructor(
    private readonly approx: number,
    private readonly error: number,
    /** The step that gave this figure, or the name of the blank that it stands for. */
    private readonly origin?: readonly [Exact, Operation, Exact] | string,
  ) {}

  plus(other: Exact): Exact {
    if (other === ZERO) return this;
    if (this === ZERO) return other;
    return this.step("+", other, this.approx + other.approx, this.error + other.error);
  }

  minus(other: Exact): Exact {
    if (other === ZERO) return this;
    return this.step("-", other, this.approx - other.approx, this.error + other.error);
  }

  times(other: Exact): Exact {
    const carried =
      Math.abs(this.approx) * other.error + (Math.abs(other.approx) + other.error) * this.error;
    return this.step("*", other, this.approx * other.approx, carried);
  }

  /** Unknown when `other` is 0. */
  over(other: Exact): Exact {
    if (other.isZero()) return UNKNOWN;
    const quotient = this.approx / other.approx;
    const least = Math.max(Math.abs(other.approx) - other.error, 0);
    return this.step("/", other, quotient, (this.error + Math.abs(quotient) * other.error) / least);
  }

  /** This much at a rate. None of a thing costs nothing, even while its rate is blank. */
  at(rate: Exact): Exact {
    return this.isZero() ? ZERO : this.times(rate);
  }

  isKnown(): boolean {
    return !Number.isNaN(this.approx);
  }

  isZero(): boolean {
    return this.sign() === 0;
  }

  /** False when either side is unknown. */
  exceeds(other: Exact): boolean {
    return this.minus(other).sign() > 0;
  }

  /** Rounds half away from zero. */
  round(places: number): number | null {
    if (!this.isKnown()) return null;
    const scale = 10 ** places;
    const scaled = Math.abs(this.approx) * scale;
    const fromHalf = Math.abs((scaled % 1) - 0.5);
    if (fromHalf > this.error * scale + scaled * SLACK) {
      return (Math.sign(this.approx) * Math.round(scaled)) / scale || 0;
    }
    const rounded = roundFraction(this.toFraction(), places);
    return Number.isFinite(rounded) ? rounded : null;
  }

  /** The rounded figure, to be worked on further. */
  rounded(places: number): Exact {
    return this.isKnown() ? exact(this.round(places)) : this;
  }

  /** The names of the blanks that keep this figure unknown. */
  lacks(): string[] {
    const { origin } = this;
    if (this.isKnown() || origin === undefined) return [];
    if (typeof origin === "string") return [origin];
    return [...new Set([...origin[0].lacks(), ...origin[2].lacks()])];
  }

  private step(operation: Operation, other: Exact, approx: number, carried: number): Exact {
    return new Exact(approx, carried + Math.abs(approx) * SLACK + TINY, [this, operation, other]);
  }

  /** NaN when unknown. */
  private sign(): number {
    if (this === ZERO) return 0;
    if (!this.isKnown() || Math.abs(this.approx) > this.error) return Math.sign(this.approx);
    return signOf(this.toFraction());
  }

  private toFraction(): Fraction {
    const { origin } = this;
    return (this.fraction ??=
      typeof origin === "object"
        ? combine(origin[0].toFraction(), origin[1], origin[2].toFraction())
        : toFraction(this.approx));
  }
}

export const ZERO = new Exact(0, 0);
const UNKNOWN = new Exact(NaN, NaN);

/** A typed figure, or a blank under the `name` by which results will ask for it. */
export function exact(value: number | null | undefined, name?: string): Exact {
  if (value == null || !Number.isFinite(value)) return new Exact(NaN, NaN, name);
  return value === 0 ? ZERO : new Exact(value, Math.abs(value) * SLACK + TINY);
}

export const HUNDRED = exact(100);

export function sum(figures: readonly Exact[]): Exact {
  return figures.reduce((total, figure) => total.plus(figure), ZERO);
}
