// Replacements for the phone features that a browser lacks.
import type { Services } from "@/services/services";

import { BrowserTimePicker } from "./BrowserTimePicker";

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}

function pickPhoto(): Promise<FormData | null> {
  const form = document.createElement("form");
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    name: "file",
    accept: "image/*",
  });
  form.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve(new FormData(form));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const BROWSER_SERVICES = {
  tokenStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  TimePicker: BrowserTimePicker,
  sharing: {
    shareText: (text) => downloadFile("message.txt", text),
    shareCsv: downloadFile,
    sharePdf: (fileName, html) => downloadFile(`${fileName}.html`, html),
    printHtml: (html) => downloadFile("print.html", html),
  },
  dialer: {
    startCall: ({ number }) => downloadFile("call.txt", number).then(() => true),
    composeEmail: (email) => downloadFile("email.json", JSON.stringify(email)).then(() => true),
    composeText: ({ number }, body) => downloadFile(`text-${number}.txt`, body).then(() => true),
  },
  addCalendarEvent: (event) => downloadFile("calendar-event.json", JSON.stringify(event)),
  pickPhoto,
} satisfies Partial<Services>;
