import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files, TextFile } from "./fileTypes";

const APPLE_TYPES: Record<TextFile["mimeType"], string> = {
  "text/csv": "public.comma-separated-values-text",
  "application/json": "public.json",
};

export const pickFile: Files["pickFile"] = async () => {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, readBytes: () => file.bytes() };
};

export const saveTextFile: Files["saveTextFile"] = async ({ name, mimeType, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });
};
