import * as Sentry from "@sentry/react-native";
import { captureException, setUser, startSentry } from "@/settings/sentry";

it("sends the user id and the place of a crash, and nothing that was typed", async () => {
  const sent: unknown[] = [];
  startSentry({
    dsn: "https://key@localhost/1",
    enableNative: false,
    // The development build would ask a bundler for source lines.
    integrations: (all) => all.filter(({ name }) => name !== "DebugSymbolicator"),
    transport: () => ({
      send: async (envelope) => (sent.push(envelope), {}),
      flush: async () => true,
    }),
  });
  setUser({ id: "member-1", email: "SECRET@example.com" });
  Sentry.addBreadcrumb({
    category: "xhr",
    data: { url: "/api/requests?q=SECRET", body: "SECRET" },
  });
  Sentry.addBreadcrumb({ category: "touch", message: "Pressed SECRET" });
  Sentry.setContext("route", { params: "SECRET" });
  const error = Object.assign(new TypeError("Cannot price SECRET"), {
    config: { data: "SECRET" },
    cause: new Error("SECRET"),
  });
  captureException(error, { extra: { vessel: "SECRET" } });
  await Sentry.flush();

  const wire = JSON.stringify(sent);
  expect(wire).toContain('"user":{"id":"member-1"}');
  expect(wire).toContain('"type":"TypeError"');
  expect(wire).toContain('"lineno"');
  expect(wire).not.toContain("SECRET");
  await Sentry.close();
});
