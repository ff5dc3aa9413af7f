import { assignColumnType } from "@/screens/network/import/model/columns";
import { listImportedRiders } from "@/screens/network/import/model/riders";
import { parseRoster } from "@/screens/network/import/model/roster";
import { buildProfile, buildRecords } from "@/testing/builders";
import { buildLevelRecords } from "@/testing/level-builders";

const RECORDS = buildRecords({
  profiles: [
    buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" }),
    buildProfile({ id: "other-tom", role: "trainer", displayName: "Tom Baker" }),
  ],
});
const HEADER = ["Name", "Phone", "Trainer"];
const ROWS = [
  ["Ava Lin", "", ""],
  ["Zoë O’Brien", "(845) 555-0142", "Sarah Cole"],
  ["Mary-Jane McKay", "+44 20 7946 0958", "Tom Reyes"],
  ["José Núñez", "845.555.0199", "Sarah Cole"],
];
const TABLE = [HEADER, ...ROWS];
const SPLIT_ROWS = ROWS.map(([name = "", ...cells]) => [...name.split(" "), ...cells]);

function mapCells(transform: (cell: string) => string) {
  return TABLE.map((row) => row.map(transform));
}

const VARIANTS = {
  "a header": TABLE,
  "no header": ROWS,
  "a title above the header": [["Spring at Maple"], [], ...TABLE],
  "a title that is also a heading": [["Riders", "", ""], ...TABLE],
  "a title and no header": [["Maple Stables riders 2027"], ...ROWS],
  "a one-word title and no header": [["Spring"], ...ROWS],
  "a code fence": [["```csv"], ...ROWS, ["```"]],
  "full-width letters": mapCells((cell) => cell.replace("Sarah", "Ｓａｒａｈ")),
  "a total": [...TABLE, ["Total", "4"]],
  "a repeated header": [HEADER, ...ROWS.slice(0, 2), HEADER, ...ROWS.slice(2)],
  "blank rows": TABLE.flatMap((row) => [[], row, ["", "", ""]]),
  "no trailing empty cells": TABLE.map((row) => row.filter(Boolean)),
  quotes: mapCells((cell) => `"${cell}"`),
  "spaces around quotes": mapCells((cell) => ` "${cell}" `),
  "curly quotes": mapCells((cell) => `“${cell}”`),
  "upper case": mapCells((cell) => cell.toUpperCase()),
  "lower case": mapCells((cell) => cell.toLowerCase()),
  "other headings": [["Student’s name", "Cell #", "Instructor"], ...ROWS],
  "reversed columns": TABLE.map((row) => [...row].reverse()),
  "reversed columns and no header": ROWS.map((row) => [...row].reverse()),
  "further columns": TABLE.map((row, index) => [...row, index === 0 ? "Paid" : "Yes"]),
  "row numbers and dates": ROWS.map((row, index) => [`${index + 1}`, ...row, "2014-03-09"]),
  "split names": [["First name", "Last name", "Phone", "Trainer"], ...SPLIT_ROWS],
  "split names under Name and Surname": [["Name", "Surname", "Phone", "Trainer"], ...SPLIT_ROWS],
  "split names and no header": SPLIT_ROWS,
  "last names first": SPLIT_ROWS.map(([first, last, ...cells]) => [
    `"${last}, ${first}"`,
    ...cells,
  ]),
};

function readRoster(text: string) {
  const roster = parseRoster(text, RECORDS);
  if ("errorMessage" in roster) throw new Error(roster.errorMessage);
  return roster;
}

function readRiders(text: string) {
  return listImportedRiders(readRoster(text), RECORDS);
}

function readSelectedRows(text: string) {
  return readRiders(text)
    .filter(({ exclusion }) => !exclusion)
    .map(({ displayName, phone, trainer }) => [displayName, phone, trainer?.displayName ?? ""]);
}

describe.each(["\t", ",", ";"])("with delimiter %j", (delimiter) => {
  test.each(Object.entries(VARIANTS))("a list with %s gives the same riders", (_, rows) => {
    const text = rows.map((row) => row.join(delimiter)).join("\r\n");

    expect(readSelectedRows(text)).toEqual(ROWS);
  });
});

test("reads a plain list with markers and trailing numbers", () => {
  expect(readSelectedRows("1. Ava Lin\n• Leo Grant - 845-555-0142\nMia Ross 555-0143")).toEqual([
    ["Ava Lin", "", ""],
    ["Leo Grant", "845-555-0142", ""],
    ["Mia Ross", "555-0143", ""],
  ]);
});

test.each([
  "Ava Lin,Student\nLeo Grant,Student",
  "Ava Lin\nStudents\nLeo Grant",
  "Name,Phone\nAva Lin\nRider,Cell\nLeo Grant",
])("drops no rider of %j as a header or a title", (text) => {
  const names = readSelectedRows(text).map(([name]) => name);

  expect(names).toEqual(["Ava Lin", "Leo Grant"]);
});

test.each([
  ["Name,Phone,Trainer,Horse\nAva Lin,555-0142,Sarah,Clover", []],
  ["Ava Lin,555-0142,Sarah", []],
  ["Name,Home phone,Cell\nAva Lin,555-0142,555-0143", [1, 2]],
  ["Name,Emergency phone\nAva Lin,555-0142", [1]],
  ["Name,USEF\nAva Lin,5432109", [1]],
  ["Ava Lin,Grace Lin,555-0142", [0, 1]],
  ["Ava,Clover", [0, 1]],
])("in %j, asks about columns %j", (text, expectedIndexes) => {
  const ambiguousColumns = readRoster(text).columns.filter(({ isAmbiguous }) => isAmbiguous);

  expect(ambiguousColumns.map(({ index }) => index)).toEqual(expectedIndexes);
});

test("assigning a type takes it from the column that had it", () => {
  const { columns } = readRoster("Name,Home phone,Cell\nAva Lin,555-0142,555-0143");

  expect(assignColumnType(columns, 2, "phone")).toMatchObject([
    { type: "name" },
    { type: "ignored", isAmbiguous: false },
    { type: "phone", isAmbiguous: false },
  ]);
});

test("marks a member and a repeated name, whatever their case and accents", () => {
  const exclusions = readRiders("EMMA WARD\nZoë Hart\nzoe hart").map(({ exclusion }) => exclusion);

  expect(exclusions).toEqual(["existing", undefined, "repeated"]);
});

test.each([
  ["sarah", "sarah"],
  ["Cole, Sarah", "sarah"],
  ["Tom R.", "tom"],
  ["Tom", undefined],
  ["Priya", undefined],
])("matches the trainer %j to %s", (cell, expectedId) => {
  const [rider] = readRiders(`Name;Trainer\nAva Lin;${cell}`);

  expect(rider?.trainer?.id).toBe(expectedId);
});

test("reports a number that a spreadsheet has rounded", () => {
  expect(readRiders("Name,Phone\nAva Lin,8.45555E+09")).toMatchObject([
    { phone: "", invalidPhone: "8.45555E+09" },
  ]);
});

test.each([
  ["only a header", "Name,Phone\n\n", "Paste or type at least one rider."],
  ["an unclosed quote", 'Ava Lin\n\n"Leo Grant\nMia Ross', "Check the quotation marks on line 3."],
  ["501 riders", "Ava Lin\n".repeat(501), "Paste up to 500 riders at a time."],
])("refuses a list with %s", (_, text, expectedMessage) => {
  expect(() => readRoster(text)).toThrow(expectedMessage);
});

describe("a level column", () => {
  const { levels } = buildLevelRecords();

  function importRiders(text: string, levelNames?: string[]) {
    const namedLevels = levels.map((level, index) => ({
      ...level,
      name: levelNames?.[index] ?? level.name,
    }));
    const records = buildRecords({ levels: namedLevels.slice(0, levelNames?.length) });
    const roster = parseRoster(text, records);
    if ("errorMessage" in roster) throw new Error(roster.errorMessage);
    return listImportedRiders(roster, records);
  }

  test.each([
    "Name,Level\nAva Lin,Novice\nLeo Grant,Advanced",
    "Riding level;Student\nNOVICE;Ava Lin\n advanced ;Leo Grant",
    "Novice\tAva Lin\nAdvanced\tLeo Grant",
  ])("is read from %j", (text) => {
    expect(importRiders(text)).toMatchObject([
      { displayName: "Ava Lin", level: { id: "novice" } },
      { displayName: "Leo Grant", level: { id: "advanced" } },
    ]);
  });

  test.each([
    ["2", ["Level 1", "Level 2"]],
    ["walk/trot", ["Lead line", "Walk-trot"]],
    ["novice+", ["Novice", "Novice+"]],
  ])("reads %j as the second of %j", (cell, levelNames) => {
    expect(importRiders(`Name,Level\nAva Lin,${cell}`, levelNames)).toMatchObject([
      { level: { rank: 2 } },
    ]);
  });

  test("reports a value that names no level", () => {
    expect(importRiders("Name,Level\nAva Lin,Expert")).toMatchObject([
      { level: undefined, unknownLevel: "Expert" },
    ]);
  });

  test("is ignored in a barn without levels", () => {
    expect(importRiders("Name,Level\nAva Lin,Expert", [])).toMatchObject([{ unknownLevel: "" }]);
  });
});

test("does not read a name that contains “phone” as a heading", () => {
  expect(readSelectedRows("Persephone Lee")).toEqual([["Persephone Lee", "", ""]]);
});
