import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { Printer } from "./printTypes";

const A4_POINTS = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the document's own page rule. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 45, left: 40 };
/** Android would otherwise set the statement at the phone's own text size. */
const TEXT_ZOOM = 100;
/** A share sheet that fails says so at once. One that opened may never answer. */
const SHEET_OPENS_MS = 1500;

async function share(uri: string, name: string): Promise<void> {
  try {
    await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: name });
  } catch (error) {
    // After a sheet that never answered, Android refuses another. Its print dialogue saves a PDF too.
    if ((error as { code?: string }).code !== "ERR_SHARING_IN_PROGRESS") throw error;
    await printAsync({ uri });
  }
}

export const printer: Printer = {
  paginatesTables: Platform.OS !== "ios",

  async exportPdf({ name, html }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_POINTS,
      margins: MARGIN_POINTS,
      textZoom: TEXT_ZOOM,
    });
    const file = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await new Promise<void>((resolve, reject) => {
      const opened = setTimeout(resolve, SHEET_OPENS_MS);
      share(file.uri, name)
        .then(resolve, reject)
        .finally(() => clearTimeout(opened));
    });
  },
};
