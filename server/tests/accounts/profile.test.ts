import { expect, test } from "vitest";
import { describeOnBothDatabases } from "../support/databases";

describeOnBothDatabases("the profile", (server) => {
  const input = { displayName: " Chartering desk ", company: "", roleTag: "broker" };

  test("is created once, and a repeat overwrites nothing", async () => {
    const member = await server.member();
    await server.db.deleteFrom("profiles").where("id", "=", member.id).execute();
    expect((await member.get("/api/profile")).body.code).toBe("NO_PROFILE");

    const created = await member.post("/api/profile", input);
    expect(created.body).toMatchObject({
      id: member.id,
      displayName: "Chartering desk",
      company: null,
    });
    const repeated = await member.post("/api/profile", { ...input, displayName: "Other" });
    expect(repeated.body).toEqual(created.body);
  });

  test("is changed only for its owner", async () => {
    const [member, other] = [await server.member(), await server.member()];
    const changed = await member.put("/api/profile", { ...input, id: other.id });
    expect(changed.body).toMatchObject({ id: member.id, roleTag: "broker" });
    expect((await other.get("/api/profile")).body.roleTag).toBe("operator");
  });

  test("names the field at fault", async () => {
    const member = await server.member();
    expect(await member.put("/api/profile", { ...input, displayName: " " })).toMatchObject({
      status: 422,
      body: { code: "REQUIRED", message: "Enter your name.", field: "displayName" },
    });
  });

  test("a socket is let in with a token", async () => {
    const socket = await (await server.member()).connect();
    expect(socket.connected).toBe(true);
  });
});
