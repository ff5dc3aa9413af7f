import { parsePhoneNumber } from "@/lib/profiles/phone-numbers";

test.each([
  ["(845) 555-0142", "8455550142"],
  ["845.555.0142", "8455550142"],
  ["1-845-555-0142", "18455550142"],
  ["555–0142", "5550142"],
  ["cell: 845 555 0142 (mom)", "8455550142"],
  ["\u202A+1 (845) 555\u20110142\u202C", "+18455550142"],
  ["+44 (0)20 7946 0958", "+442079460958"],
  ["07700 900123", "07700900123"],
  ["0113 496 0000", "01134960000"],
  ["0114 496 0000", "01144960000"],
  ["0049 89/1234567", "0049891234567"],
  ["06\u202F12\u202F34\u202F56\u202F78", "0612345678"],
  ["０９０-１２３４-５６７８", "09012345678"],
])("dials %s as %s", (text, expectedNumber) => {
  expect(parsePhoneNumber(text)).toEqual({ number: expectedNumber });
});

test.each(["845-555-0142 x12", "845-555-0142 ext. 12"])("separates the extension of %s", (text) => {
  expect(parsePhoneNumber(text)).toEqual({ number: "8455550142", extension: "12" });
});

test.each([
  "",
  "ask Kate",
  "0142",
  "+1 845 555",
  "845-555-0142 / 845-555-0143",
  "845-555-0142 or 845-555-0143",
  "845-555-0142 after 5",
  "8.45555E+09",
])("finds no number in %j", (text) => {
  expect(parsePhoneNumber(text)).toBeUndefined();
});
