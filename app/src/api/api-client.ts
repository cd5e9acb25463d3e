import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import { create, isAxiosError } from "axios";
import { SERVER_URL } from "@/constants/server";
import { REQUEST_TIMEOUT_MS } from "@/constants/timing";

/** Callers must parse every answer with its schema, because guest Wi-Fi answers 200 with a login page. */
export const apiClient = create({ baseURL: SERVER_URL, timeout: REQUEST_TIMEOUT_MS });

/** The backend's own error code, or undefined when the failure came from anywhere else on the way. */
export function errorCodeOf(error: unknown): string | undefined {
  return isAxiosError(error) ? apiErrorSchema.safeParse(error.response?.data).data?.code : undefined;
}

/** The error's code if it is one that the caller has words for. */
export function knownErrorCode<Code extends string>(error: unknown, codes: readonly Code[]): Code | undefined {
  return codes.find((code) => code === errorCodeOf(error));
}
