/** Saves `uri` as a browser download. The browser adds a missing extension to `fileName`. */
export function saveFile(uri: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}
