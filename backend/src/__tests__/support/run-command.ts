import { format } from "node:util";
import { vi } from "vitest";
import { createProgram } from "../../cli/program";
import { OperatorError } from "../../operator-error";
import { GATE_TOKEN, STAFF_TOKEN } from "./test-server";

/** Runs `wildlife-park ...args` in this process, which is seconds faster than starting another. */
export async function runCommand(args: string[], env: Record<string, string | undefined> = {}) {
  const result = { stdout: "", stderr: "", exitCode: 0 };
  for (const [name, value] of Object.entries({ STAFF_TOKEN, GATE_TOKEN, ...env })) vi.stubEnv(name, value);
  const spies = [
    vi.spyOn(console, "log").mockImplementation((...parts) => (result.stdout += `${format(...parts)}\n`)),
    vi.spyOn(console, "error").mockImplementation((...parts) => (result.stderr += `${format(...parts)}\n`)),
    vi.spyOn(process.stdout, "write").mockImplementation((text) => Boolean((result.stdout += text))),
  ];
  try {
    await createProgram().parseAsync(args, { from: "user" });
    result.exitCode = Number(process.exitCode ?? 0);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    result.stderr += `${error.message}\n`;
    result.exitCode = 1;
  } finally {
    process.exitCode = undefined;
    for (const spy of spies) spy.mockRestore();
    vi.unstubAllEnvs();
  }
  return result;
}
