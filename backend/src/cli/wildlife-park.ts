#!/usr/bin/env node
import { OperatorError } from "../operator-error";
import { createProgram } from "./program";

try {
  await createProgram().parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
