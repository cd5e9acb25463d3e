import { InvalidArgumentError, Option } from "commander";
import type { z } from "zod";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { OperatorError } from "../../operator-error";

interface StaffRequest {
  method?: "GET" | "POST" | "PUT";
  json?: unknown;
  /** Sent as application/octet-stream. */
  bytes?: Uint8Array<ArrayBuffer>;
  timeoutMs?: number;
}

export interface StaffClient {
  request<Answer>(path: string, answerSchema: z.ZodType<Answer>, request?: StaffRequest): Promise<Answer>;
}

/** The server answered with an error. `body` is that whole answer. */
export class ServerRefusal extends OperatorError {
  constructor(readonly body: { code: string; message: string }) {
    super(body.message);
  }
}

export class ServerUnreachable extends OperatorError {}

export const serverOption = () =>
  new Option("--server <url>", "the running server")
    .env("PARK_SERVER")
    .default("http://localhost:4000")
    .argParser((url) => {
      if (/^https?:\/\//.test(url) && URL.canParse(url)) return url;
      throw new InvalidArgumentError("Give an address such as https://tickets.example.org.");
    });

export function createStaffClient(
  server: string,
  tokenName: "STAFF_TOKEN" | "GATE_TOKEN" = "STAFF_TOKEN",
): StaffClient {
  const token = process.env[tokenName];
  if (!token) throw new OperatorError(`Set ${tokenName} to the token that the server was started with.`);

  return {
    async request(path, answerSchema, { json, bytes, method, timeoutMs = 60_000 } = {}) {
      const body = bytes ?? JSON.stringify(json);
      const headers = new Headers({ authorization: `Bearer ${token}` });
      if (body) headers.set("content-type", bytes ? "application/octet-stream" : "application/json");

      const response = await fetch(new URL(path, server), {
        method: method ?? (body ? "POST" : "GET"),
        headers,
        body,
        signal: AbortSignal.timeout(timeoutMs),
      }).catch(() => {
        throw new ServerUnreachable(`No answer from ${server}. Check that it is running, or name it with --server.`);
      });
      if (response.status === 401) throw new OperatorError(`The server refused ${tokenName} (401 unauthorized).`);

      const answer: unknown = await response.json().catch(() => undefined);
      if (response.ok) {
        const parsed = answerSchema.safeParse(answer);
        if (parsed.success) return parsed.data;
      } else {
        const refusal = apiErrorSchema.loose().safeParse(answer);
        if (refusal.success) throw new ServerRefusal(refusal.data);
      }
      throw new ServerUnreachable(`${server} answered ${response.status}, but not as a park server does.`);
    },
  };
}
