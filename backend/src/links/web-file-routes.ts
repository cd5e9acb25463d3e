import { basename, resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

const CONTENT_HASH = /[.-][a-f\d]{32}\b/;

/** The web build's files, looked up on each request so that a rebuild needs no restart. */
export const webFileRoutes: FastifyPluginAsyncZod<{ webBuildDir: string }> = async (app, { webBuildDir }) => {
  await app.register(fastifyStatic, {
    root: resolve(webBuildDir),
    index: false,
    dotfiles: "ignore",
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = CONTENT_HASH.test(basename(path));
      response.setHeader("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });
};
