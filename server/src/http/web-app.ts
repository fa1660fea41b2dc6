import { existsSync } from "node:fs";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { notFound } from "./errors";
import { Refused } from "./refused";

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** The built web app. Any other address that a browser opens is one of its routes. */
export async function serveWebApp(http: FastifyInstance, folder: string): Promise<void> {
  await http.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const policy = HASHED_FILE.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
      reply.header("cache-control", policy);
    },
  });

  http.setNotFoundHandler(({ method, url }, reply) => {
    const isFile = /^[^?]*\.\w+(\?|$)/.test(url);
    if (isFile || (method !== "GET" && method !== "HEAD")) return notFound();
    if (!existsSync(join(folder, "index.html"))) {
      throw new Refused(404, "NO_WEB_APP", "The web app is not built: run npm run build:web.");
    }
    return reply.sendFile("index.html");
  });
}
