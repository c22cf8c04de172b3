/** Downloads instead of sharing, and picks with a file input. */
export default function createBrowserFiles() {
  return {
    async shareJsonFile({ fileName, text }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(
        new Blob([text], { type: "application/json" }),
      );
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    pickFile() {
      const input = document.createElement("input");
      input.type = "file";
      return new Promise((resolve) => {
        input.addEventListener("cancel", () => resolve(null));
        input.addEventListener("change", () => {
          const [file] = input.files;
          resolve({ byteCount: file.size, readText: () => file.text() });
        });
        input.click();
      });
    },
  };
}
