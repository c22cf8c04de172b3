import fixture from "~test/fixtures/backupVersion1.json";

import { parseBackup } from "./backup";

const text = JSON.stringify(fixture);

function reverseKeys(key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function editBackup(applyEdit) {
  const backup = JSON.parse(text);
  applyEdit(backup);
  return JSON.stringify(backup);
}

test.each([
  ["as exported", text],
  ["with a byte order mark", `\ufeff${text}`],
  [
    "with tabs and CRLF",
    `${JSON.stringify(fixture, null, "\t")}\n`.replaceAll("\n", "\r\n"),
  ],
  ["with another key order", JSON.stringify(JSON.parse(text), reverseKeys)],
])("a version 1 backup opens whole %s", (_, fileText) => {
  expect(parseBackup(fileText)).toEqual({
    exportedAt: fixture.exportedAt,
    data: fixture.data,
  });
});

test.each([
  ["no content", " \n", "emptyFile"],
  ["a truncated file", text.slice(0, 500), "invalidJson"],
  ["a spreadsheet", "name,lat,lng", "foreignFile"],
  ["another app's JSON", '{"version":1,"data":{}}', "foreignFile"],
  [
    "a newer version",
    editBackup((backup) => (backup.version = 99)),
    "newerVersion",
  ],
  [
    "a changed amount",
    editBackup(({ data }) => (data.coinTxns[0].amount += 1)),
    "balanceMismatch",
  ],
  [
    "a repeated alarm",
    editBackup(({ data }) => data.alarms.push(data.alarms[0])),
    "duplicateRecord",
  ],
  [
    "a plant without its goal",
    editBackup(({ data }) => data.goals.shift()),
    "plantMismatch",
  ],
  [
    "a completed goal without its plant",
    editBackup(({ data }) => data.greenhousePlants.pop()),
    "plantMismatch",
  ],
])("%s is refused", (_, fileText, code) => {
  expect(() => parseBackup(fileText)).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each([
  ["alarms[1].time", ({ data }) => (data.alarms[1].time = "25:00")],
  ["alarms[0].repeatDays", ({ data }) => (data.alarms[0].repeatDays = [7])],
  ["goals[0].seedId", ({ data }) => (data.goals[0].seedId = "rose")],
  ["settings", ({ data }) => delete data.settings],
])("an invalid %s is named", (path, applyEdit) => {
  expect(() => parseBackup(editBackup(applyEdit))).toThrow(
    expect.objectContaining({ code: "invalidField", path }),
  );
});
