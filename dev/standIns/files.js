export function downloadBlob(blob, name) {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name });
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** A browser download stands in for the share sheet, so no exported file is left to erase. */
export const files = {
  getFileSize: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  shareTextFile: async ({ name, mime, text }) => downloadBlob(new Blob([text], { type: mime }), name),
  eraseExports() {},
};
