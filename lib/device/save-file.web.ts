/** Long enough for the browser to have read the file. */
const KEPT_MS = 60_000;

export async function saveZip(name: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: "application/zip" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
}
