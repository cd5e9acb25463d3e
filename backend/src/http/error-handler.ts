import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseDown, isDiskFull } from "../db/database-errors";
import { ApiError } from "./api-error";

export function answerWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) {
    const summary = isDiskFull(error) ? "the database's disk is full" : "request failed";
    request.log.error({ err: error, route: request.routeOptions.url }, summary);
  }
  if (statusCode === 503) reply.header("retry-after", 5);
  void reply
    .code(statusCode)
    .header("cache-control", "no-store")
    .send({ code, message, ...details });
}

export function refuseUnknownRoute(): never {
  throw new ApiError(404, "not_found", "There is nothing at this address.");
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 404) return new ApiError(404, "not_found", message);
  if (statusCode === 413) return new ApiError(413, "too_large", "The request is too large.");
  if (statusCode < 500) return new ApiError(statusCode, "invalid", message);
  if (isDiskFull(error)) return new ApiError(503, "unavailable", "The database's disk is full.");
  if (isDatabaseDown(error)) return new ApiError(503, "unavailable", "The service is unavailable. Try again shortly.");
  return new ApiError(500, "internal", "Something went wrong on our side.");
}
