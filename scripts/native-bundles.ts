import { APP, run, type RunOptions } from "./workspace";

/** A release drops unused exports, which takes half as long again to bundle. */
export const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1", EXPO_UNSTABLE_TREE_SHAKING: "1" };

/** The address goes into the native project and not the bundle, so one that is only weighed or checked needs none. */
const NO_SERVER = { PUBLIC_URL: "https://bundle-only.invalid" };

/** Bundles the app for a phone. Needs no platform SDK. */
export function exportNative(platform: "android" | "ios", args: string[], options?: RunOptions): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  return run(["expo", "export", "--platform", platform, ...bytecode, ...args], {
    ...options,
    cwd: APP,
    env: { ...NO_SERVER, ...options?.env },
  });
}
