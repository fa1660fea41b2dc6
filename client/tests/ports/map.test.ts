import { expect, test } from "vitest";
import { loadCoastline, shorePath } from "@/ports/map/coastline";
import { fitDrawing, regionOfFrame } from "@/ports/map/frame";

const YOKOHAMA = { lat: 35.4, lon: 139.7 };
const VANCOUVER = { lat: 49.3, lon: -123.1 };
const line = [YOKOHAMA, { lat: 50, lon: 175 }, { lat: 52, lon: -170 }, VANCOUVER];

test("a route across 180° is one line, with its pins at its ends", async () => {
  const drawing = fitDrawing({ pins: [YOKOHAMA, VANCOUVER], line }, 360, 240);
  const xs = drawing.line.map(({ x }) => x);
  expect(xs).toEqual([...xs].sort((a, b) => a - b));
  expect(drawing.pins).toEqual([drawing.line[0], drawing.line[3]]);
  expect(regionOfFrame(drawing.frame).longitude).toBeCloseTo(-171.7);

  const coast = shorePath((await loadCoastline()).land, drawing.frame).match(/-?[\d.]+ -?[\d.]+/g)!;
  for (const pin of drawing.pins) {
    const gaps = coast
      .map((pair) => pair.split(" ").map(Number))
      .map(([x, y]) => Math.hypot(x! - pin.x, y! - pin.y));
    expect(Math.min(...gaps)).toBeLessThan(3);
  }
});

test("a lone pin is in the middle", () => {
  const [pin] = fitDrawing({ pins: [VANCOUVER], line: [] }, 360, 240).pins;
  expect(pin).toEqual({ x: expect.closeTo(180), y: expect.closeTo(120) });
});
