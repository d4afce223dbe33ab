export default async function stopPreview() {
  await globalThis.builtPreview?.stop();
}
