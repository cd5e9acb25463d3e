#!/usr/bin/env node
import { OperatorError } from "../operator-error";
import { keepTicksFast } from "./fast-ticks";
import { createProgram } from "./program";

keepTicksFast();

try {
  await createProgram().parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
