import path from "node:path";
import { Command } from "commander";
import { exportNative, TREE_SHAKING } from "./native-bundles";
import { ROOT } from "./workspace";

const command = new Command("npm run export:android --")
  .description("Write the Android bundle as a release has it, with its source map. Other options go to `expo export`.")
  .option("--output-dir <dir>", "the folder to replace with the bundle", path.join(ROOT, ".cache", "android-release"))
  .allowUnknownOption()
  .allowExcessArguments()
  .parse();

// npm runs scripts in the package's root, but a path on the command line means the caller's folder.
const outputDir = path.resolve(process.env.INIT_CWD ?? ".", command.opts<{ outputDir: string }>().outputDir);
await exportNative("android", ["--source-maps", "--output-dir", outputDir, ...command.args], { env: TREE_SHAKING });
