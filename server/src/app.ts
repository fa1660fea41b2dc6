import Fastify, { type FastifyHttpOptions, type FastifyInstance } from "fastify";
import type { Server as HttpServer } from "node:http";
import { Server, type ServerOptions } from "socket.io";
import { accountFeature } from "./accounts/account";
import { createAuthenticate, type ReadToken } from "./accounts/authenticate";
import type { Context } from "./context";
import { FEATURES } from "./features";
import { type Api, serveApi } from "./http/api";
import { answerError } from "./http/errors";
import { admitSockets } from "./sockets/admit";

const MAX_BODY_BYTES = 1024 * 1024;
/** Clients send a token and the ids of rooms, never records. */
const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;

export interface AppParts extends Omit<Context, "io"> {
  readToken: ReadToken;
  fastify?: FastifyHttpOptions<HttpServer>;
  sockets?: Partial<ServerOptions>;
  /** Adds the hooks and plugins that must come before every route. */
  prepare?: (http: FastifyInstance) => void;
}

export interface App {
  http: FastifyInstance;
  context: Context;
}

/** The API and the socket alone, with no timer, file or port. server.ts adds the rest. */
export function buildApp({ readToken, fastify, sockets, prepare, ...parts }: AppParts): App {
  const http = Fastify({ ...fastify, bodyLimit: MAX_BODY_BYTES, frameworkErrors: answerError });
  const io = new Server(http.server, {
    ...sockets,
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  const context = { ...parts, io };
  const authenticate = createAuthenticate(parts.db, parts.clock, readToken);

  http.setErrorHandler(answerError);
  prepare?.(http);
  http.register((api: Api) => serveApi(api, context, [accountFeature, ...FEATURES], authenticate), {
    prefix: "/api",
  });
  admitSockets(context, FEATURES, authenticate, http.log);
  // Closing the transport, not the socket, leaves clients retrying by themselves.
  http.addHook("preClose", async () => void io.engine.close());
  return { http, context };
}
