import { readdirSync } from "node:fs";
import { COLLECTIONS } from "@maritime/domain/records/collections";
import { requestSchema } from "@maritime/domain/requests/request";
import { act, screen } from "expo-router/testing-library";
import { queueWrite } from "@/sync/hooks/useOutbox";
import { saveRecord } from "@/sync/hooks/useRecords";
import { sampleEstimate, sampleVessel } from "../../domain/tests/fleet/samples";
import { CALL, TERMS } from "../../domain/tests/laytime/examples";
import { openApp, signInOffline } from "./support/app";

const RECORDS = {
  vessels: sampleVessel({ id: "one", name: "Aurora" }),
  estimates: sampleEstimate({ id: "one", name: "Grain", vesselId: "one" }),
  "bunker-plans": { id: "one", name: "Long haul" },
  "stowage-checks": { id: "one", name: "Barley", parcels: [{ tonnes: 100, sfCbmPerT: 1.4 }] },
  voyages: { id: "one", vesselId: "one", name: "Voyage 12", status: "active", estimateId: "one" },
  laytime: { ...TERMS, id: "one", name: "Singapore load", voyageId: "one", ports: [CALL] },
  agents: { id: "one", portId: "SGSIN", name: "Harbour desk", rating: 4 },
  "liked-ports": { id: "SGSIN", portId: "SGSIN" },
};

/** Each route file, an address that reaches it, and words that its screen must show. */
const SCREENS: [route: string, address: string, words: RegExp][] = [
  ["+not-found", "/nowhere", /nothing at this address/],
  ["index", "/", /Voyage 12/],
  ["auth", "/auth", /Sea and ECA miles/],
  ["signed-in", "/signed-in", /Sea and ECA miles/],
  ["attention", "/attention", /attention/],
  ["agents/index", "/agents", /Harbour desk/],
  ["agents/new", "/agents/new", /New agent/],
  ["agents/[id]", "/agents/one", /Singapore/],
  ["bunkers/index", "/bunkers", /Long haul/],
  ["bunkers/[id]", "/bunkers/one", /Long haul/],
  ["distance", "/distance?from=SGSIN", /Singapore/],
  ["estimates/index", "/estimates", /Grain/],
  ["estimates/[id]", "/estimates/one", /^TCE$/],
  ["fleet/index", "/fleet", /Aurora/],
  ["fleet/new", "/fleet/new", /New vessel/],
  ["fleet/paste", "/fleet/paste", /description/i],
  ["fleet/import", "/fleet/import", /Import/],
  ["fleet/[id]/index", "/fleet/one", /Grain/],
  ["fleet/[id]/edit", "/fleet/one/edit", /Laden speed/],
  ["laytime/index", "/laytime", /Singapore load/],
  ["laytime/[id]", "/laytime/one", /Despatch/],
  ["ports/index", "/ports", /^Ports$/],
  ["ports/[id]", "/ports/SGSIN", /Distance from here/],
  ["ports/compare", "/ports/compare?ids=SGSIN,NLRTM", /Rotterdam/],
  ["ports/liked", "/ports/liked", /Singapore/],
  ["requests/index", "/requests", /Fuel pump/],
  ["requests/new", "/requests/new", /New request/],
  ["requests/safety", "/requests/safety", /block/i],
  ["requests/[id]/index", "/requests/one", /Waiting to send/],
  ["requests/[id]/edit", "/requests/one/edit", /Title/],
  ["requests/[id]/quotes", "/requests/one/quotes", /quote/i],
  ["requests/[id]/threads/[responderId]", "/requests/one/threads/member-2", /thread|conversation/i],
  ["settings/index", "/settings", /Sign out/],
  ["settings/about", "/settings/about", /Not for navigation/],
  ["settings/profile", "/settings/profile", /Company/],
  ["settings/password", "/settings/password", /password/i],
  ["settings/export", "/settings/export", /Export/],
  ["settings/delete", "/settings/delete", /Delete/],
  ["stowage/index", "/stowage", /Barley/],
  ["stowage/[id]", "/stowage/one", /Barley/],
  ["voyages/index", "/voyages", /Voyage 12/],
  ["voyages/new", "/voyages/new", /New voyage/],
  ["voyages/[id]/index", "/voyages/one", /Singapore load/],
  ["voyages/[id]/edit", "/voyages/one/edit", /Laycan/],
];

beforeAll(signInOffline);

it("has every route in its list", () => {
  const files = readdirSync("src/app", { recursive: true }) as string[];
  const routes = files.filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(routes.sort()).toEqual(SCREENS.map(([route]) => `${route}.tsx`).sort());
});

it("starts empty, and stores a record of each kind with no link", async () => {
  await openApp("/");
  expect(screen.getByText("Add your first vessel")).toBeTruthy();
  await act(async () => {
    for (const [collection, value] of Object.entries(RECORDS)) {
      await saveRecord(collection, COLLECTIONS[collection].schema.parse(value));
    }
    const post = { id: "one", type: "sparePart", title: "Fuel pump", region: "asiaPacific" };
    await queueWrite("requests", requestSchema.parse(post), null);
  });
  expect(screen.queryByText("Add your first vessel")).toBeNull();
});

it.each(SCREENS)("%s opens from what the phone stored", async (_route, address, words) => {
  await openApp(address);
  expect(await screen.findAllByText(words, {}, { timeout: 10_000 })).not.toHaveLength(0);
});
