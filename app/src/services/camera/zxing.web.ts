const OWN_COPY = { locateFile: (name: string) => `/wasm/${name}` };

/** Where a browser cannot read QR codes itself, expo-camera uses ZXing, which would load its WebAssembly from a CDN. */
export async function prepareZXing(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: OWN_COPY });
}
