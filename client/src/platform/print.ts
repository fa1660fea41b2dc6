import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { Printer } from "./printTypes";

const A4_POINTS = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the document's own page rule. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 45, left: 40 };
/** A share sheet that fails says so at once. One that opened may never answer. */
const SHEET_OPENS_MS = 1500;

export const printer: Printer = {
  paginatesTables: Platform.OS !== "ios",

  async exportPdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await new Promise<void>((resolve, reject) => {
      const opened = setTimeout(resolve, SHEET_OPENS_MS);
      shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: name })
        .then(resolve, reject)
        .finally(() => clearTimeout(opened));
    });
  },
};
