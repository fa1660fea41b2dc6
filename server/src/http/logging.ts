import {
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
  LogController,
} from "fastify";
import type { Settings } from "../settings";

/** JSON.parse, and PostgreSQL in its class 22, quote the value that they could not read. */
function quotesInput(error: FastifyError): boolean {
  return error instanceof SyntaxError || /^22/.test(error.code);
}

/** Leaves out an error's other fields, which can hold a whole row. */
function describeError(error: FastifyError) {
  const frames = (error.stack ?? "").split("\n").filter((line) => /^ +at /.test(line));
  return {
    type: error.name,
    code: error.code,
    message: quotesInput(error) ? "withheld" : error.message,
    stack: frames.join("\n"),
  };
}

export function loggerOptions(settings: Settings): FastifyServerOptions {
  return {
    // Fastify's own lines hold the query, where sign-in codes, links' tokens and searches are.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      stream: process.stdout,
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
    },
  };
}

/** One JSON line a call, with its route's pattern and never its address, headers or body. */
export function logCalls(http: FastifyInstance): void {
  http.addHook("onResponse", ({ log, method, routeOptions, memberId }, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime), memberId });
    done();
  });
}
