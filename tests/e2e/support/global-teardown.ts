export default async function stopSharedPreview(): Promise<void> {
  await globalThis.previewServer?.close();
}
