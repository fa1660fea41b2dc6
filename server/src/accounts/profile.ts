import { type Profile, profileInputSchema } from "@maritime/domain/accounts/profile";
import type { Feature } from "../context";
import type { Database } from "../database/tables";
import { profileAnswer as answer } from "../http/answers";
import { Refused } from "../http/refused";

export function findProfile(db: Database, memberId: string): Promise<Profile | undefined> {
  return db.selectFrom("profiles").selectAll().where("id", "=", memberId).executeTakeFirst();
}

export const profileFeature: Feature = {
  routes(api, { db, clock }) {
    async function profileOf(memberId: string): Promise<Profile> {
      const profile = await findProfile(db, memberId);
      if (!profile) throw new Refused(404, "NO_PROFILE", "This account has no profile yet.");
      return profile;
    }

    api.get("/profile", { schema: { summary: "Read my profile", answer } }, ({ memberId }) =>
      profileOf(memberId),
    );

    api.post(
      "/profile",
      {
        schema: {
          summary: "Create my profile, unless I have one",
          body: profileInputSchema,
          answer,
        },
      },
      async ({ memberId, body }) => {
        await db
          .insertInto("profiles")
          .values({ ...body, id: memberId, createdAt: new Date(clock()).toISOString() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        return profileOf(memberId);
      },
    );

    api.put(
      "/profile",
      { schema: { summary: "Change my profile", body: profileInputSchema, answer } },
      async ({ memberId, body }) => {
        await db.updateTable("profiles").set(body).where("id", "=", memberId).execute();
        return profileOf(memberId);
      },
    );
  },

  exportAccount: async (db, memberId) => ({ profile: (await findProfile(db, memberId)) ?? null }),

  async eraseAccount(transaction, memberId) {
    await transaction.deleteFrom("profiles").where("id", "=", memberId).execute();
  },
};
