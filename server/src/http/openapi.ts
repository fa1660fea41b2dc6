import type { FastifyInstance, FastifySchema } from "fastify";
import * as z from "zod";

export interface ApiRoute {
  method: string;
  url: string;
  schema: FastifySchema;
}

/** Lists the routes under /api as they are added, so call it before any is. */
export function collectApiRoutes(http: FastifyInstance): ApiRoute[] {
  const routes: ApiRoute[] = [];
  http.addHook("onRoute", ({ method, url, schema = {} }) => {
    if (!url.startsWith("/api/") || url.endsWith("*") || method === "HEAD") return;
    for (const each of [method].flat()) routes.push({ method: each, url, schema });
  });
  return routes;
}

export function jsonSchemaOf(
  schema: unknown,
  io: "input" | "output" = "input",
): z.core.JSONSchema.BaseSchema {
  if (!(schema instanceof z.ZodType)) return {};
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: "any" });
  return rest;
}

const json = (schema: object) => ({ "application/json": { schema } });

const refusal = z.object({ code: z.string(), message: z.string(), field: z.string().nullable() });

const IF_MATCH = {
  name: "If-Match",
  in: "header",
  description: "The `version` that the change is based on. A new record has none.",
  schema: { type: "string" },
};

function operationOf({ url, schema }: ApiRoute) {
  const path = jsonSchemaOf(schema.params).properties ?? {};
  const named = (where: string, source: unknown) => {
    const { properties = {}, required = [] } = jsonSchemaOf(source);
    return Object.entries(properties).map(([name, field]) => ({
      name,
      in: where,
      required: required.includes(name),
      schema: field,
    }));
  };
  return {
    summary: schema.summary,
    tags: [url.split("/")[2]],
    security: schema.isPublic ? [] : undefined,
    parameters: [
      ...Array.from(url.matchAll(/:(\w+)/g), ([, name = ""]) => ({
        name,
        in: "path",
        required: true,
        schema: path[name] ?? { type: "string" },
      })),
      ...named("query", schema.querystring),
      ...(schema.takesVersion ? [IF_MATCH] : []),
    ],
    requestBody: schema.body
      ? { required: true, content: json(jsonSchemaOf(schema.body)) }
      : undefined,
    responses: {
      "2XX": {
        description: "Done",
        content: schema.answer && json(jsonSchemaOf(schema.answer, "output")),
      },
      default: { description: "Refused", content: json({ $ref: "#/components/schemas/Refusal" }) },
    },
  };
}

/** OpenAPI 3.1, from the same schemas that validate the calls. */
export function openApiDocument(routes: ApiRoute[], publicUrl: string): object {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Maritime Toolkit", version: "1" },
    servers: [{ url: publicUrl }],
    security: [{ token: [] }],
    paths,
    components: {
      schemas: { Refusal: jsonSchemaOf(refusal) },
      securitySchemes: { token: { type: "http", scheme: "bearer", bearerFormat: "JWT" } },
    },
  };
}
