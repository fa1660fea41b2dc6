import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { pickFile, saveTextFile } from "@/platform/files";

const mockDisk = new Map<string, string>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...parts: string[]) {
    const uri = parts.join("/");
    return {
      uri,
      size: mockDisk.get(uri)?.length,
      create({ overwrite = false } = {}) {
        if (mockDisk.has(uri) && !overwrite) throw new Error("The file exists.");
      },
      write: (text: string) => mockDisk.set(uri, text),
      bytes: async () => Uint8Array.from(Buffer.from(mockDisk.get(uri) ?? "")),
    };
  },
}));

test("a second export replaces the first, and opens the share sheet as a CSV", async () => {
  for (const text of ["first", "second"])
    await saveTextFile({ name: "fleet.csv", mimeType: "text/csv", text });
  expect(mockDisk.get("file:///cache/fleet.csv")).toBe("second");
  expect(shareAsync).toHaveBeenLastCalledWith(
    "file:///cache/fleet.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("a picked file has a size even when the picker gives none, and cancelling gives null", async () => {
  mockDisk.set("file:///cache/list.csv", "Name");
  const asset = { name: "list.csv", uri: "file:///cache/list.csv", lastModified: 0 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [asset] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  const file = await pickFile();
  expect(file).toMatchObject({ name: "list.csv", size: 4 });
  expect(await file?.readBytes()).toHaveLength(4);
  expect(await pickFile()).toBeNull();
});
