import type { IncomingMessage, ServerResponse } from "node:http";
import type { ContentService } from "./content-service";

/**
 * Nearly every request is a phone asking whether the newest version is still the newest. The answer is so small that
 * routing it would take a quarter of its time, so it is sent ahead of the router. False for any other request.
 */
export function answerUnchangedSync(content: ContentService, request: IncomingMessage, response: ServerResponse) {
  const answers = content.answers();
  if (request.method !== "GET" || !answers?.unchangedUrls.includes(request.url ?? "")) return false;
  answers.send(answers.syncedAt, request, response);
  return true;
}
