import { describe, expect, it } from "vitest";
import { requestSchema } from "../../src/requests/request";
import { filterSchema, filterTest, searchText } from "../../src/requests/search";

function finds(q: string, fields: object): boolean {
  const base = { id: "r1", type: "sparePart", title: "Wanted", region: "asiaPacific" };
  const test = filterTest(filterSchema.parse({ q }), (request) => searchText(request, "Singapore"));
  return test(requestSchema.parse({ ...base, ...fields }));
}

describe("search", () => {
  it.each([
    ["6N18-4410", "pump 6n18 4410"],
    ["6n18 4410", "pump 6N18-4410"],
    ["6N184410", "pump 6n18 4410"],
    ["6N18-4410", "pump 6N184410"],
    ["L2330", "MAN L 23/30 liner"],
    ["oring", "O-ring set"],
    ["wartsila", "Wärtsilä injector"],
    ["charger", "Turbocharger overhaul"],
    ["pump fuel", "Fuel pump"],
    ["НАСОС", "топливный насос"],
    ["油泵", "主机燃油泵"],
    ["singapore", "Fuel pump"],
  ])("%s finds %s", (q, description) => {
    expect(finds(q, { description })).toBe(true);
  });

  it.each([
    ["oil", "Boiler tubes"],
    ["seal", "These always fail"],
    ["fuel filter", "Fuel pump"],
  ])("%s does not find %s", (q, description) => {
    expect(finds(q, { description })).toBe(false);
  });

  it("finds a vessel only once she is published", () => {
    expect(finds("albatross", { vesselName: "Albatross" })).toBe(false);
    expect(finds("albatross", { vesselName: "Albatross", vesselPublished: true })).toBe(true);
  });
});
