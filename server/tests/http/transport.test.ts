import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { io } from "socket.io-client";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { openTransport } from "../../src/http/transport";
import { type Environment, readSettings } from "../../src/settings";
import { newInstall, runAdmin, startTestServer } from "../support/server";

const PUBLIC_URL = "https://ships.example.test";

describe("settings", () => {
  test("with none, the server is on loopback and anyone there may sign up", () => {
    expect(readSettings({})).toMatchObject({
      HOST: "127.0.0.1",
      PUBLIC_URL: "http://localhost:3000",
      SIGN_UP: "open",
    });
  });

  test("on any other address sign-up is by invitation, unless it is opened", () => {
    expect(readSettings({ PUBLIC_URL }).SIGN_UP).toBe("invitation");
    expect(readSettings({ HOST: "0.0.0.0" }).SIGN_UP).toBe("invitation");
    expect(readSettings({ PUBLIC_URL, SIGN_UP: "open" }).SIGN_UP).toBe("open");
  });

  test.each<[string, Environment]>([
    ["PORT", { PORT: "eighty" }],
    ["PORT", { PORT: "70000" }],
    ["PUBLIC_URL", { PUBLIC_URL: "ships.example.test" }],
    ["PUBLIC_URL", { PUBLIC_URL: "http://localhost/tools" }],
    ["PUBLIC_URL", { PUBLIC_URL: "http://ships.example.test", TRUST_PROXY: "127.0.0.1" }],
    ["TRUST_PROXY", { PUBLIC_URL }],
    ["TRUST_PROXY", { PUBLIC_URL, TRUST_PROXY: "true" }],
    ["HOST", { HOST: "0.0.0.0" }],
    ["TLS_KEY", { TLS_CERT: import.meta.filename }],
    ["TLS_CERT", { TLS_CERT: "absent.pem", TLS_KEY: "absent.pem" }],
    ["TLS_CERT", { TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename }],
    ["DATABASE_URL", { DATABASE_URL: "mysql://localhost/ships" }],
    ["SIGN_UP", { SIGN_UP: "yes" }],
  ])("%s is named for %j", (name, environment) => {
    expect(() => openTransport(readSettings(environment))).toThrow(name);
  });

  test("a port in use, a folder that cannot be made and a database that is not there stop the start", async () => {
    const running = await startTestServer();
    onTestFinished(running.close);
    const { environment, remove } = await newInstall("SQLite");
    onTestFinished(remove);
    const faults = {
      PORT: running.environment.PORT,
      DATA_DIR: join(import.meta.filename, "data"),
      DATABASE_URL: `postgres://user:secret-word@127.0.0.1:${environment.PORT}/none`,
    };
    for (const [name, value] of Object.entries(faults)) {
      const { code, stderr } = await runAdmin({ ...environment, [name]: value }, "serve");
      expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining(name) });
      expect(stderr).not.toContain("secret-word");
    }
  });
});

describe("with a certificate", () => {
  const folder = mkdtempSync(join(tmpdir(), "maritime-tls-"));
  const environment = { TLS_CERT: join(folder, "cert.pem"), TLS_KEY: join(folder, "key.pem") };
  beforeAll(() => {
    const words = "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost".split(" ");
    execFileSync(
      "openssl",
      [...words, "-out", environment.TLS_CERT, "-keyout", environment.TLS_KEY],
      { stdio: "ignore" },
    );
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test("the server speaks TLS and nothing else", async () => {
    const server = await startTestServer("SQLite", { environment });
    onTestFinished(server.close);
    expect(server.url).toMatch(/^https:/);
    const { token } = await server.member();
    const ca = readFileSync(environment.TLS_CERT, "utf8");
    const socket = io(server.url, {
      auth: { token },
      ca,
      transports: ["websocket"],
      reconnection: false,
    });
    await new Promise<void>((resolve, reject) =>
      socket.on("connect", resolve).on("connect_error", reject),
    );

    expect((await server.http.inject("/health")).headers["strict-transport-security"]).toContain(
      "max-age",
    );
    await expect(fetch(`${server.url.replace("https", "http")}/health`)).rejects.toThrow();
  });
});

describe("behind a proxy", () => {
  const environment = {
    PUBLIC_URL,
    TRUST_PROXY: "127.0.0.1, 192.0.2.0/28",
    SIGN_INS_PER_HOUR: "2",
  };

  test("only what the trusted proxy received over TLS is served", async () => {
    const server = await startTestServer("SQLite", { environment });
    onTestFinished(server.close);
    // Injected in this process: these addresses are labels, and nothing is sent to them.
    const status = async (remoteAddress: string, proto?: string, url = "/api/config") =>
      (
        await server.http.inject({
          url,
          remoteAddress,
          headers: proto ? { "x-forwarded-proto": proto } : {},
        })
      ).statusCode;

    expect(await status("192.0.2.5", "https")).toBe(200);
    expect(await status("192.0.2.5", "http")).toBe(403);
    expect(await status("192.0.2.5")).toBe(403);
    expect(await status("192.0.2.99", "https")).toBe(403);
    expect(await status("192.0.2.99", undefined, "/health")).toBe(200);

    const handshake = (proto: string) =>
      fetch(`http://127.0.0.1:${server.settings.PORT}/socket.io/?EIO=4&transport=polling`, {
        headers: { "x-forwarded-proto": proto },
      });
    expect((await handshake("http")).status).toBe(403);
    expect((await handshake("https")).status).toBe(200);
  });

  test("sign-ins are counted by the client's address, not the proxy's", async () => {
    const server = await startTestServer("SQLite", { environment });
    onTestFinished(server.close);
    const statuses = [];
    for (const client of ["198.51.100.1", "198.51.100.1", "198.51.100.1", "198.51.100.2"]) {
      const headers = { "x-forwarded-proto": "https", "x-forwarded-for": client };
      statuses.push(
        (await server.http.inject({ method: "POST", url: "/sign-in", headers })).statusCode,
      );
    }
    expect(statuses).toEqual([422, 422, 429, 422]);
  });
});
