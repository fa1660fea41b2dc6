import { REPORT_LIFE_MS } from "@maritime/domain/ports/congestion";
import { expect, test } from "vitest";
import { reportCongestion } from "../../src/ports/congestion";
import { describeOnBothDatabases } from "../support/databases";

describeOnBothDatabases("the port routes", (server) => {
  test("search by name or code, and give unknown facts as unknown", async () => {
    const member = await server.member();
    const { body } = await member.get("/api/ports?q=nl%20rtm");
    expect(body[0]).toMatchObject({
      id: "NLRTM",
      country: "Netherlands",
      ecaZoneId: "north-sea",
      congestion: "unknown",
      safetyRating: null,
      draftMaxM: null,
      services: [],
      updatedAt: null,
    });
    expect((await member.get("/api/ports?limit=3")).body).toHaveLength(3);
    expect((await member.get("/api/ports/CNSGH")).body.id).toBe("CNSHA");
    expect((await member.get("/api/ports/ZZZZZ/conditions")).status).toBe(404);
  });

  test("give no reading without a weather source", async () => {
    const { body } = await (await server.member()).get("/api/ports/NLRTM/conditions");
    expect(body).toMatchObject({ fetchedAt: null, tempC: null, waveHeightM: null });
  });

  test("count each member's latest report of seven days, and name nobody", async () => {
    const [a, b, c, d] = [
      await server.member(),
      await server.member(),
      await server.member(),
      await server.member(),
    ];
    const reportedAt = Date.now() - REPORT_LIFE_MS - 1000;
    await reportCongestion(server.db, {
      portId: "CNSHA",
      memberId: d.id,
      level: "high",
      reportedAt,
    });
    await a.put("/api/ports/CNSHA/congestion", { level: "high" });
    await a.put("/api/ports/CNSHA/congestion", { level: "low" });
    await b.put("/api/ports/CNSGH/congestion", { level: "medium" });
    await c.put("/api/ports/CNSHA/congestion", { level: "high" });

    expect((await a.get("/api/ports/congestion")).body).toEqual({
      CNSHA: { level: "medium", count: 3, latestAt: expect.any(String), mine: "low" },
    });
    expect((await d.get("/api/ports/CNSHA")).body.congestion).toBe("medium");
    expect(await a.put("/api/ports/CNSHA/congestion", { level: "jammed" })).toMatchObject({
      status: 422,
      body: { field: "level" },
    });
  });
});
