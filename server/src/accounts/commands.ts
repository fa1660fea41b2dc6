import { emailAddress } from "@maritime/domain/accounts/account";
import { type AddCommands, withContext } from "../admin/context";
import { validate } from "../http/refused";
import { findMemberId } from "./find-member";
import { createLink, LINKS } from "./links";

export const accountCommands: AddCommands = (program) => {
  program
    .command("invite")
    .description(`print a link that creates one account, good for ${LINKS.invitation.days} days`)
    .argument("[email]", "the only address that may use it")
    .action((email?: string) =>
      withContext(async (context) => {
        const subject = email === undefined ? null : validate(emailAddress, email);
        console.log(await createLink(context, "invitation", subject));
      }),
    );

  program
    .command("reset-password")
    .description("print a link that sets a member's password once, good for a day")
    .argument("<member>", "sign-in address or id")
    .action((member: string) =>
      withContext(async (context) => {
        console.log(await createLink(context, "reset", await findMemberId(context.db, member)));
      }),
    );

  program
    .command("members")
    .description("list the members, one JSON line each")
    .action(() =>
      withContext(async ({ db }) => {
        const members = await db
          .selectFrom("logins")
          .innerJoin("members", "members.id", "logins.id")
          .leftJoin("profiles", "profiles.id", "logins.id")
          .select(["logins.id", "email", "displayName", "company", "standing"])
          .orderBy("email")
          .execute();
        for (const member of members) console.log(JSON.stringify(member));
      }),
    );
};
