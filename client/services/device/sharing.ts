import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { hasNativeErrorCode } from "@/services/device/native-errors";
import type { Sharing } from "@/services/services";

/** `fileName` can hold a barn's name, and so characters that a path reserves. */
function createCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[/\\:*?"<>|#%[\]{}^`]/g, "-"));
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsv(fileName, csv) {
    const file = createCacheFile(fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html });
    const file = createCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async printHtml(html) {
    await printAsync({ html }).catch((error: unknown) => {
      // iOS rejects when the user closes the print dialog.
      if (!hasNativeErrorCode(error, "ERR_PRINT_INCOMPLETE")) throw error;
    });
  },
};
