// npm runs this after every install in a checkout, where `npm start` and `npm test` build what they need by themselves.
// It is also the only script that npm runs before it packs a git dependency, and then the caller is in another folder.
import { execSync } from "node:child_process";
import path from "node:path";

const calledFromElsewhere = path.relative(".", process.env.INIT_CWD ?? ".").startsWith("..");
if (calledFromElsewhere) execSync("npm run -s build", { stdio: "inherit" });
