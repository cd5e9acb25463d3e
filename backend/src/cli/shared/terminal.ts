import { createInterface } from "node:readline";
import { OperatorError } from "../../operator-error";

const PROGRESS_LINES_IN_A_LOG = 10;

/** Returns only on a typed yes. A script cannot have read the preview, so it has to say --yes beforehand. */
export async function confirmOrStop(question: string, verb: string, otherwise: string): Promise<void> {
  if (!process.stdin.isTTY) {
    throw new OperatorError(`${question}\n${otherwise} To go ahead, run it in a terminal or add --yes.`);
  }
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await new Promise<string>((resolve) => {
    terminal.once("close", () => resolve(""));
    terminal.question(`${question} Type yes to ${verb}: `, resolve);
  });
  terminal.close();
  if (!/^y(es)?$/i.test(answer.trim())) throw new OperatorError(otherwise);
}

/** Returns the function to call as each piece of work is done. A terminal shows one line that counts up. */
export function startProgress(label: string, total: number): () => void {
  const step = Math.ceil(total / PROGRESS_LINES_IN_A_LOG);
  let done = 0;
  return () => {
    done += 1;
    const line = `${label}: ${done} of ${total}`;
    if (process.stdout.isTTY) process.stdout.write(done < total ? `${line}\r` : `${line}\n`);
    else if (done % step === 0 || done === total) console.log(line);
  };
}
