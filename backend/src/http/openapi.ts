import swagger from "@fastify/swagger";
import { apiErrorSchema } from "@park/domain/http/api-error-schema";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

const SECURITY: Record<string, FastifySchema["security"]> = {
  staff: [{ staffToken: [] }],
  gate: [{ gateToken: [] }, { staffToken: [] }],
  processor: [],
};

/** Makes `app.swagger()` describe each route added from here on that has a summary, from the route's own schemas. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Wildlife Park Guide", version: "1" },
      components: {
        securitySchemes: {
          staffToken: { type: "http", scheme: "bearer", description: "The server's STAFF_TOKEN" },
          gateToken: { type: "http", scheme: "bearer", description: "The server's GATE_TOKEN" },
        },
      },
    },
    transform({ schema, route, ...rest }) {
      if (!schema?.summary) return { url: rest.url, schema: { hide: true } };
      const access = route.config?.access;
      const response = schema.response ? { ...schema.response, default: apiErrorSchema } : undefined;
      return jsonSchemaTransform({
        ...rest,
        route,
        schema: { ...schema, response, security: access && SECURITY[access] },
      });
    },
  });
}
