export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
