import type { FastifyHelmetOptions } from "@fastify/helmet";
import type { Settings } from "../settings";

const ONE_YEAR_SECONDS = 31_536_000;

const isHttps = (settings: Settings) => settings.PUBLIC_URL.startsWith("https:");

/** On every answer. They are few, because a ship pays for each byte of each sync. */
export function commonHeaders(settings: Settings): Record<string, string> {
  return {
    "x-content-type-options": "nosniff",
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    ...(isHttps(settings) && { "strict-transport-security": `max-age=${ONE_YEAR_SECONDS}` }),
  };
}

/** For pages. The web app keeps its token where a script can read it, so only its own may run. */
export function pageHeaders(settings: Settings): FastifyHelmetOptions {
  const self = "'self'";
  const sentry = settings.SENTRY_DSN ? [new URL(settings.SENTRY_DSN).origin] : [];
  return {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        scriptSrc: [self],
        // react-native-web writes its styles as it runs.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, "data:", "blob:"],
        fontSrc: [self, "data:"],
        connectSrc: [self, settings.PUBLIC_URL.replace(/^http/, "ws"), ...sentry],
        // A browser holds the redirect that follows a form to this as well.
        formAction: [self, "maritime:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}
