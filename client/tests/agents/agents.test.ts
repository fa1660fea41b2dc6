import { agentSchema } from "@maritime/domain/agents/agent";
import { findCataloguePort } from "@maritime/domain/ports/catalogue";
import { expect, test } from "vitest";
import { emailLink, phoneLink } from "@/agents/contactLinks";
import { groupByPort } from "@/agents/grouping";

test.each([
  ["+44 (0)20 7946-0123", "tel:+442079460123"],
  ["(+44) 20 7946 0123 ext. 12", "tel:+442079460123"],
  ["Mob: 020 7946 0123 / 020 7946 0124", "tel:02079460123"],
  ["020/7946 0123", "tel:02079460123"],
])("dials %s", (typed, link) => {
  expect(phoneLink(typed)).toBe(link);
});

test("an address cannot add to the e-mail", () => {
  expect(emailLink("ops@example.com?subject=x")).toBe("mailto:ops@example.com%3Fsubject%3Dx");
});

test("agents stand under their port, the best rated first", () => {
  const agents = [
    { id: "a", portId: "CNSGH", name: "A", rating: 2 },
    { id: "b", portId: "NLRTM", name: "B" },
    { id: "c", portId: "CNSHA", name: "C", rating: 5 },
  ].map((agent) => agentSchema.parse(agent));
  const lines = groupByPort(agents, findCataloguePort).map((item) =>
    "agent" in item ? item.agent.name : item.heading,
  );
  expect(lines).toEqual(["Rotterdam, Netherlands", "B", "Shanghai, China", "C", "A"]);
});
