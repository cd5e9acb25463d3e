import { defineConfig } from "tsdown";

export default defineConfig({
  entry: "src/cli/wildlife-park.ts",
  platform: "node",
  dts: false,
  // Only our own code is bundled. Libraries are the installed package's dependencies.
  deps: { alwaysBundle: [/^@park\//], neverBundle: [/^(?!@park\/)[@a-z](?!:)/] },
});
