import { findCataloguePort } from "@maritime/domain/ports/catalogue";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { useNetworkState } from "expo-network";
import { GoogleMap } from "@/platform/GoogleMap";
import { comparePorts } from "@/ports/comparison";
import { CoastMap } from "@/ports/components/CoastMap";
import { SeaMap } from "@/ports/components/SeaMap";

jest.mock("expo-network", () => ({ useNetworkState: jest.fn() }));
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

test.each([
  [true, true, "Google's"],
  [true, false, "the bundled"],
  [false, true, "the bundled"],
])(
  "with key %s and link %s, a phone draws %s map",
  async (hasMapsKey, isInternetReachable, map) => {
    Constants.expoConfig!.extra = { hasMapsKey };
    jest.mocked(useNetworkState).mockReturnValue({ isInternetReachable });
    render(<SeaMap pins={[{ lat: 51.9, lon: 4.4, label: "Rotterdam" }]} />);
    await act(async () => {
      fireEvent(screen.getByLabelText("Map: Rotterdam"), "layout", {
        nativeEvent: { layout: { width: 360 } },
      });
    });
    const drawn = [screen.UNSAFE_queryByType(GoogleMap), screen.UNSAFE_queryByType(CoastMap)];
    expect(drawn.map(Boolean)).toEqual([map === "Google's", map !== "Google's"]);
  },
);

test("a stale reading is shown with its age, and never wins", () => {
  const now = Date.parse("2027-01-06T12:00:00Z");
  const compared = (id: string, windKts: number, fetchedAt: string) => ({
    port: findCataloguePort(id)!,
    congestion: null,
    conditions: {
      portId: id,
      fetchedAt,
      windKts,
      tempC: null,
      windDir: null,
      summary: null,
      waveFetchedAt: null,
      waveHeightM: null,
    },
  });
  const rows = comparePorts(
    [compared("NLRTM", 2, "2027-01-06T08:00:00Z"), compared("DEHAM", 20, "2027-01-06T11:00:00Z")],
    now,
  );
  expect(rows.find(({ label }) => label === "Wind")?.cells).toMatchObject([
    { text: "2 kts", note: "Stale: 4 h ago", best: false },
    { text: "20 kts", best: true },
  ]);
});
