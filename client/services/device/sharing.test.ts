import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "@/services/device/sharing";
import { buildCodedError } from "@/testing/coded-error";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? "");
}

function rejectPrinting(code: string) {
  jest.mocked(printAsync).mockRejectedValue(buildCodedError(code));
}

test.each(["sharedAction", "dismissedAction"] as const)(
  "shares a text, and resolves after %s",
  async (action) => {
    const openShareSheet = jest.spyOn(Share, "share").mockResolvedValue({ action });

    await sharing.shareText("Join Maple Stables");

    expect(openShareSheet).toHaveBeenLastCalledWith({ message: "Join Maple Stables" });
  },
);

test("shares a CSV file with its content", async () => {
  await sharing.shareCsv("history.csv", "Zoë,Jumping");

  expect(await getSharedFile().text()).toBe("Zoë,Jumping");
});

test("replaces the characters of a file name that a path reserves", async () => {
  await sharing.shareCsv("Hunter/Jumper #1.csv", "");

  expect(getSharedFile().name).toBe("Hunter-Jumper -1.csv");
});

test("shares a PDF under the given name, replacing an earlier one", async () => {
  const renderedFile = new File(Paths.cache, "rendered.pdf");
  renderedFile.write("new");
  new File(Paths.cache, "board.pdf").write("old");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });

  await sharing.sharePdf("board.pdf", "<p>Board</p>");

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(["board.pdf", "new"]);
});

test("rejects if the share sheet cannot open", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(buildCodedError("ERR_SHARING_FAILED"));

  await expect(sharing.shareCsv("history.csv", "")).rejects.toThrow("ERR_SHARING_FAILED");
});

test("does not share an earlier PDF if the new one cannot be rendered", async () => {
  new File(Paths.cache, "board.pdf").write("old");
  jest.mocked(printToFileAsync).mockRejectedValue(buildCodedError("ERR_PDF_NOT_RENDERED"));
  jest.mocked(shareAsync).mockClear();

  await expect(sharing.sharePdf("board.pdf", "")).rejects.toThrow("ERR_PDF_NOT_RENDERED");

  expect(shareAsync).not.toHaveBeenCalled();
});

test("resolves if the user closes the print dialog", async () => {
  rejectPrinting("ERR_PRINT_INCOMPLETE");

  await expect(sharing.printHtml("<p>Board</p>")).resolves.toBeUndefined();
});

test("rejects if the print job fails", async () => {
  rejectPrinting("ERR_PRINTING_JOB_FAILED");

  await expect(sharing.printHtml("<p>Board</p>")).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
