import type { IncomingMessage, ServerResponse } from "node:http";
import type { ContentService } from "./content-service";

/**
 * Nearly every request is a sync from a phone that is up to date, or new. Its answer is ready, and routing would take a
 * quarter of its time, so it is sent ahead of the router. False for any other request.
 */
export function answerCommonSync(content: ContentService, request: IncomingMessage, response: ServerResponse) {
  const answers = content.answers();
  const since = answers?.sinceByUrl.get(request.url ?? "");
  if (!answers || !since || request.method !== "GET") return false;
  answers.send(since, request, response);
  return true;
}
