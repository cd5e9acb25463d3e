import { fileURLToPath } from "node:url";
import type { FastifyInstance } from "fastify";
import { asStaff } from "../../../__tests__/support/test-server";

/** One folder for each schema that has been released, made by tools/database-fixture/record.ts. */
export const FIXTURES_DIR = fileURLToPath(new URL("../fixtures", import.meta.url));

export const PUBLIC_URL = "https://tickets.example.org";

/** A POST if there is a payload, else a GET. */
export interface Question {
  url: string;
  payload?: object;
}

export async function ask(app: FastifyInstance, { url, payload }: Question): Promise<unknown> {
  const response = await app.inject({ method: payload ? "POST" : "GET", url, payload, headers: asStaff });
  if (response.statusCode !== 200) throw new Error(`${url} answered ${response.body}`);
  const isPicture = String(response.headers["content-type"]).startsWith("image/");
  return isPicture ? { base64: response.rawPayload.toString("base64") } : response.json();
}
