import { beforeAll, expect, test } from "vitest";
import type { TestMember } from "../support/callers";
import { describeOnBothDatabases } from "../support/databases";
import { post, titles } from "./board";

describeOnBothDatabases("the feed", (server) => {
  let member: TestMember;
  beforeAll(async () => {
    member = await server.member();
    for (const fields of [
      { title: "Pump", partNumber: "6n18 4410", portId: "SGSIN", neededBy: "2027-03-09" },
      { title: "Divers", type: "service", region: "northEurope", neededBy: "2027-03-02" },
      { title: "Liner", description: "Wärtsilä, 100% new" },
      { title: "Gasket", neededBy: "2027-03-02" },
      { title: "Boiler", status: "closed" },
    ]) {
      await post(member, fields);
    }
  });

  test.each([
    ["", "Gasket Liner Divers Pump"],
    ["sort=soonest", "Divers Gasket Pump Liner"],
    ["type=service", "Divers"],
    ["region=asiaPacific&status=all", "Boiler Gasket Liner Pump"],
    ["status=closed", "Boiler"],
    ["portId=SGSIN", "Pump"],
    ["q=6N18-4410", "Pump"],
    ["q=WARTSILA", "Liner"],
    ["q=singapore", "Pump"],
    ["q=l_ner%25x", ""],
  ])("?%s", async (query, expected) => {
    expect((await titles(member, query)).join(" ")).toBe(expected);
  });

  test.each(["newest", "soonest"])("pages in the order %s with no gap or repeat", async (sort) => {
    const paged: string[] = [];
    for (let after = ""; ;) {
      const { body } = await member.get(`/api/requests?sort=${sort}&limit=1${after}`);
      if (body.length === 0) break;
      paged.push(body[0].title);
      after = `&after=${body[0].id}`;
    }
    expect(paged).toEqual(await titles(member, `sort=${sort}`));
  });
});
