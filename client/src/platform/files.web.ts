import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "./fileTypes";

/** Long enough for any browser to have started the download. */
const LINK_LIFE_MS = 60_000;

export const pickFile: Files["pickFile"] = async () => {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri } = assets?.[0] ?? {};
  if (!file || !uri) return null;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};

export const saveTextFile: Files["saveTextFile"] = async ({ name, mimeType, text }) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
};
