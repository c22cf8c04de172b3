import { setUpFakeServices, setUpRealServices } from "./setUpServices";

// The native module under expo-file-system is the in-memory one that the library ships.
const TEXT = '{"title":"Grüße 🌱"}';
const BYTE_COUNT = Buffer.byteLength(TEXT);

function setUpFakeFiles() {
  const { files } = setUpFakeServices();
  return { files, ...files.controls };
}

function setUpRealFiles() {
  const { files, native } = setUpRealServices();
  const { File, Paths } = require("expo-file-system");
  const { getDocumentAsync, shareAsync } = native.device.mocks;
  const getSharedFiles = () =>
    shareAsync.mock.calls.map(([uri]) => new File(uri));
  const selectAsset = (asset) =>
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  return {
    files,
    getDocumentAsync,
    getSharedFiles,
    selectAsset,
    getLastSharedFile() {
      const file = getSharedFiles().at(-1);
      return { fileName: file.name, text: file.textSync() };
    },
    selectFile(text) {
      const file = new File(Paths.document, "picked.json");
      file.write(text);
      selectAsset({ uri: file.uri, size: file.size });
    },
  };
}

describe.each([
  ["fake", setUpFakeFiles],
  ["real", setUpRealFiles],
])("%s files", (_, setUpFiles) => {
  test("shares text under a file name", async () => {
    const { files, getLastSharedFile } = setUpFiles();
    const expected = { fileName: "backup.json", text: TEXT };

    await files.shareJsonFile(expected);

    expect(getLastSharedFile()).toEqual(expected);
  });

  test("returns the size and text of a picked file", async () => {
    const { files, selectFile } = setUpFiles();
    selectFile(TEXT);

    const file = await files.pickFile();

    expect(file.byteCount).toBe(BYTE_COUNT);
    expect(await file.readText()).toBe(TEXT);
  });

  test("returns null when the user cancels", async () => {
    const { files } = setUpFiles();

    expect(await files.pickFile()).toBeNull();
  });
});

test("only the latest export stays in the cache", async () => {
  const { files, getSharedFiles } = setUpRealFiles();

  await files.shareJsonFile({ fileName: "monday.json", text: TEXT });
  await files.shareJsonFile({ fileName: "tuesday.json", text: TEXT });

  expect(getSharedFiles().map(({ exists }) => exists)).toEqual([false, true]);
});

test("the size is known without reading or copying the file", async () => {
  const { files, selectAsset, getDocumentAsync } = setUpRealFiles();
  selectAsset({ uri: "content://provider/unreadable", size: 4e9 });

  expect(await files.pickFile()).toMatchObject({ byteCount: 4e9 });
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});

test("a content URI reaches the native module unchanged", async () => {
  const { files, selectAsset } = setUpRealFiles();
  const uri =
    "content://com.android.externalstorage.documents/document/primary%3ADownload%2Fmy%20backup.json";
  const readText = jest
    .spyOn(require("expo-file-system").File.prototype, "text")
    .mockResolvedValue(TEXT);
  selectAsset({ uri, size: BYTE_COUNT });

  await (await files.pickFile()).readText();

  expect(readText.mock.contexts[0].uri).toBe(uri);
});

test("a file of unknown size is rejected", async () => {
  const { files, selectAsset } = setUpRealFiles();
  selectAsset({ uri: "content://provider/1", size: null });

  await expect(files.pickFile()).rejects.toThrow("reports no size");
});
