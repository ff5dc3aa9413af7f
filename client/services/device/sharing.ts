import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/services/services";

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsv(fileName, csv) {
    const file = new File(Paths.cache, fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  printHtml: (html) => printAsync({ html }),
};
