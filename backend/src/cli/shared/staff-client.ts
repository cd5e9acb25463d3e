import { InvalidArgumentError, Option } from "commander";
import type { z } from "zod";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { type ListSchema, readList } from "../../http/json-list";
import { OperatorError } from "../../operator-error";

const TIMEOUT_MS = 60_000;

interface StaffRequest {
  method?: "GET" | "POST" | "PUT";
  json?: unknown;
  /** Sent as application/octet-stream. */
  bytes?: Uint8Array<ArrayBuffer>;
  timeoutMs?: number;
}

export interface StaffClient {
  request<Answer>(path: string, answerSchema: z.ZodType<Answer>, request?: StaffRequest): Promise<Answer>;
  /** The rows of a list, in pages as they arrive. */
  list<Name extends string, Row>(
    path: string,
    schema: ListSchema<Name, Row>,
    name: NoInfer<Name>,
    request?: StaffRequest,
  ): AsyncIterable<Row[]>;
}

/** The server answered with an error. `body` is that whole answer. */
export class ServerRefusal extends OperatorError {
  constructor(
    readonly body: { code: string; message: string },
    readonly statusCode: number,
  ) {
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

  const notAParkServer = ({ status }: Response) =>
    new ServerUnreachable(`${server} answered ${status}, but not as a park server does.`);
  const jsonOf = (response: Response): Promise<unknown> => response.json().catch(() => undefined);

  /** Returns only a successful answer, with its body unread. */
  async function send(path: string, { json, bytes, method }: StaffRequest, signal: AbortSignal): Promise<Response> {
    const body = bytes ?? JSON.stringify(json);
    const headers = new Headers({ authorization: `Bearer ${token}` });
    if (body) headers.set("content-type", bytes ? "application/octet-stream" : "application/json");

    const request = { method: method ?? (body ? "POST" : "GET"), headers, body, signal };
    const response = await fetch(new URL(path, server), request).catch(() => {
      throw new ServerUnreachable(`No answer from ${server}. Check that it is running, or name it with --server.`);
    });
    if (response.ok) return response;
    if (response.status === 401) throw new OperatorError(`The server refused ${tokenName} (401 unauthorized).`);
    const refusal = apiErrorSchema.loose().safeParse(await jsonOf(response));
    throw refusal.success ? new ServerRefusal(refusal.data, response.status) : notAParkServer(response);
  }

  return {
    async request(path, answerSchema, request = {}) {
      const response = await send(path, request, AbortSignal.timeout(request.timeoutMs ?? TIMEOUT_MS));
      const answer = answerSchema.safeParse(await jsonOf(response));
      if (!answer.success) throw notAParkServer(response);
      return answer.data;
    },

    async *list(path, schema, name, request = {}) {
      // Only the answer's start is timed, since a long list takes what it takes. fetch ends one that stalls.
      const unanswered = new AbortController();
      const timer = setTimeout(() => unanswered.abort(), TIMEOUT_MS);
      const response = await send(path, request, unanswered.signal).finally(() => clearTimeout(timer));
      if (!response.body) throw notAParkServer(response);
      try {
        yield* readList(response.body.pipeThrough(new TextDecoderStream()), schema, name);
      } catch {
        throw new ServerUnreachable(`${server} did not send the whole list. Run the command again.`);
      }
    },
  };
}
