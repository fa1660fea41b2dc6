import { resultOf } from "@maritime/domain/laytime/calculate";
import { finalised } from "@maritime/domain/laytime/finalise";
import { laytimeSchema } from "@maritime/domain/laytime/laytime";
import { act, renderHook } from "@testing-library/react-native";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { useExport } from "@/laytime/hooks/useExport";
import { CALL, TERMS } from "../../../domain/tests/laytime/examples";

const mockAlert = jest.fn();
const mockMove = jest.fn();
jest.mock("@/platform/systemAlert", () => ({
  systemAlert: (title: string, message: string, [dismiss]: { onPress: () => void }[]) => {
    mockAlert(title, message);
    dismiss?.onPress();
  },
}));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    async move(target: { uri: string }, options: object) {
      mockMove(this.uri, target.uri, options);
    }
  },
}));

const laytime = finalised(laytimeSchema.parse({ ...TERMS, ports: [CALL] }))!;

function renderExport() {
  const { result } = renderHook(useExport);
  const tap = () => void result.current.exportStatement(laytime, resultOf(laytime)!);
  return { result, tap };
}

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///made.pdf", numberOfPages: 1 });
  jest.mocked(shareAsync).mockResolvedValue();
});

test("Acceptance 6: the statement is printed, named after the vessel and shared, once a double tap", async () => {
  const { tap } = renderExport();
  act(tap);
  act(tap);
  await wait(0);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(printToFileAsync).mock.calls[0]?.[0]?.html).toContain("Load: Singapore");
  const file = "file:///cache/Laytime Aurora.pdf";
  expect(mockMove).toHaveBeenCalledWith("file:///made.pdf", file, { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(
    file,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("a share sheet that never answers leaves Export usable", async () => {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));
  const { result, tap } = renderExport();
  act(tap);
  await wait(2000);
  expect(result.current.exporting).toBe(false);
  act(tap);
  await wait(2000);
  expect(shareAsync).toHaveBeenCalledTimes(2);

  jest.mocked(shareAsync).mockRejectedValue({ code: "ERR_SHARING_IN_PROGRESS" });
  act(tap);
  await wait(0);
  expect(printAsync).toHaveBeenCalledWith({ uri: "file:///cache/Laytime Aurora.pdf" });
  expect(mockAlert).not.toHaveBeenCalled();
});

test("a failure is shown, and Export can be tried again", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("No space left."));
  const { result, tap } = renderExport();
  act(tap);
  await wait(0);
  expect(mockAlert).toHaveBeenCalledWith("The statement was not exported", "No space left.");
  expect(result.current.exporting).toBe(false);
});
