import Fastify, { type FastifyHttpOptions, type FastifyInstance } from "fastify";
import type { Server as HttpServer } from "node:http";
import { Server } from "socket.io";
import { createAuthenticate, type ReadToken } from "./accounts/authenticate";
import type { Context } from "./context";
import { FEATURES } from "./features";
import { type Api, serveApi } from "./http/api";
import { answerError, notFound } from "./http/errors";
import { admitSockets } from "./sockets/admit";

const MAX_BODY_BYTES = 1024 * 1024;
/** Clients send a token and the ids of rooms, never records. */
const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;

export interface AppParts extends Omit<Context, "io"> {
  readToken: ReadToken;
  fastify?: FastifyHttpOptions<HttpServer>;
}

export interface App {
  http: FastifyInstance;
  context: Context;
}

/** The API and the socket alone, with no timer, file or port. server.ts adds the rest. */
export function buildApp({ readToken, fastify, ...parts }: AppParts): App {
  const http = Fastify({ ...fastify, bodyLimit: MAX_BODY_BYTES, frameworkErrors: answerError });
  const io = new Server(http.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  const context = { ...parts, io };
  const authenticate = createAuthenticate(parts.db, parts.clock, readToken);

  http.setErrorHandler(answerError);
  http.setNotFoundHandler(notFound);
  http.register((api: Api) => serveApi(api, context, FEATURES, authenticate), { prefix: "/api" });
  admitSockets(context, FEATURES, authenticate, http.log);
  // Closing the transport, not the socket, leaves clients retrying by themselves.
  http.addHook("preClose", async () => void io.engine.close());
  return { http, context };
}
