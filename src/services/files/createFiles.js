import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const EXPORT_DIRECTORY_NAME = "export";

// On Android the receiving app can read the file after the share sheet has closed, so
// the file stays until the next export replaces it.
async function shareJsonFile({ fileName, text }) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const file = new File(directory, fileName);
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
}

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({
    // Providers report JSON files under several MIME types.
    type: "*/*",
    // The caller checks byteCount first; the user may have picked a video.
    copyToCacheDirectory: false,
  });
  if (canceled) {
    return null;
  }
  const [{ uri, size }] = assets;
  if (typeof size !== "number") {
    throw new Error(`The document provider reports no size for ${uri}`);
  }
  return { byteCount: size, readText: () => new File(uri).text() };
}

export default function createFiles() {
  return { shareJsonFile, pickFile };
}
