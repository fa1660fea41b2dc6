import * as z from "zod";

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/;
const USUAL_PORTS: Record<string, string> = { https: "443", http: "80" };

/** A server as people type or paste it, even as a whole invitation link, read as its origin. */
export function serverAddress(allowsHttp: boolean): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const [, scheme = "https", host, port] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
    if (!host) context.addIssue("Enter an address such as ships.example.com.");
    else if (scheme === "http" && !allowsHttp) {
      context.addIssue("Use an https:// address. Plain http:// is not encrypted.");
    }
    return `${scheme}://${host}${port && port !== USUAL_PORTS[scheme] ? `:${port}` : ""}`;
  });
}
