import { describe, expect, it } from "vitest";
import { objectionTo } from "../../src/requests/wordFilter";

describe("the word filter", () => {
  it.each([
    "Sea cock, drain cocks, grease nipple, screw and stud",
    "FAG bearing 6205, pump assy, ass'y and ASS. drawing",
    "Bastard file, prick punch, butt weld, cock-valve",
    "Retard the timing; flame retardant paint; 500 cum of rape seed",
    "FKM seal, FK 20 flange, type FU, part A55 or 5H1T-20",
    "Deliver to Fukuoka, Scunthorpe, Phuket, Rio Negro or Middlesex",
    "Oil analyser, titanium plate, cockpit, Matsushita relay, Dickson recorder",
    "Cable penetration, male and female couplings, lube job",
  ])("passes %s", (description) => {
    expect(objectionTo({ description })).toBeNull();
  });

  it.each([
    "fuck",
    "FUCKING",
    "fuuuck",
    "bullshit",
    "asshole",
    "bitches",
    "cunt",
    "b!tch",
    "whore",
  ])("stops %s, and names the word and the field", (word) => {
    const objection = objectionTo({ title: "Pump", description: `This is ${word}.` });
    expect(objection).toMatchObject({ code: "OBJECTIONABLE", field: "description" });
    expect(objection?.message).toContain(word.toLowerCase());
  });
});
