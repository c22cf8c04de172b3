/** The share sheet and the document picker. */
export default function createFakeFiles() {
  const sharedFiles = [];
  let selectedFile = null;

  return {
    /** Resolves when the share sheet closes, whether or not the user saved the file. */
    async shareJsonFile({ fileName, text }) {
      sharedFiles.push({ fileName, text });
    },
    /** Resolves to { byteCount, readText }, or to null if the user cancels. */
    pickFile: async () => selectedFile,

    controls: {
      getLastSharedFile: () => sharedFiles.at(-1),
      selectFile(text, byteCount = new TextEncoder().encode(text).length) {
        selectedFile = { byteCount, readText: async () => text };
        return selectedFile;
      },
    },
  };
}
