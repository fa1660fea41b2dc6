import { readFileSync } from "node:fs";
import type { IncomingMessage } from "node:http";
import { createSecureContext } from "node:tls";
import type { Settings } from "../settings";
import { addressMatcher, isLoopback } from "./addresses";

export interface Transport {
  certificate: { cert: Buffer; key: Buffer } | null;
  /** Whether a call came over TLS, ours or the trusted proxy's, or never left this machine. */
  isProtected(request: IncomingMessage): boolean;
}

const CURE = "Set TLS_CERT and TLS_KEY, or name the proxy that encrypts in TRUST_PROXY.";

function readCertificate(settings: Settings): Transport["certificate"] {
  if (!settings.TLS_CERT && !settings.TLS_KEY) return null;
  const read = (name: "TLS_CERT" | "TLS_KEY") => {
    const path = settings[name];
    if (!path) throw new Error(`${name} is missing: TLS_CERT and TLS_KEY go together.`);
    try {
      return readFileSync(path);
    } catch {
      throw new Error(`${name} names a file that cannot be read: ${path}`);
    }
  };
  const certificate = { cert: read("TLS_CERT"), key: read("TLS_KEY") };
  try {
    createSecureContext(certificate);
  } catch {
    throw new Error("TLS_CERT and TLS_KEY must be a certificate and its own key, both in PEM.");
  }
  return certificate;
}

/** Throws, naming the setting, if the settings would let anything cross a network in the clear. */
export function openTransport(settings: Settings): Transport {
  const { HOST, PUBLIC_URL, TRUST_PROXY } = settings;
  const certificate = readCertificate(settings);
  const { protocol, hostname } = new URL(PUBLIC_URL);

  if (protocol === "http:" && (certificate || !isLoopback(hostname))) {
    throw new Error("PUBLIC_URL must start with https://. Plain HTTP is for loopback only.");
  }
  if (!certificate && !TRUST_PROXY) {
    if (!isLoopback(HOST)) throw new Error(`HOST ${HOST} would serve plain HTTP. ${CURE}`);
    if (protocol === "https:")
      throw new Error(`PUBLIC_URL is https, but nothing encrypts. ${CURE}`);
  }
  if (certificate || !TRUST_PROXY) return { certificate, isProtected: () => true };

  const isProxy = addressMatcher(TRUST_PROXY);
  return {
    certificate,
    isProtected({ socket: { remoteAddress = "" }, headers }) {
      const forwarded = headers["x-forwarded-proto"];
      if (forwarded === undefined) return isLoopback(remoteAddress);
      return isProxy(remoteAddress) && /(^|, ?)(https|wss)$/.test(String(forwarded));
    },
  };
}
