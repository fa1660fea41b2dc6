import { findMemberId } from "../accounts/find-member";
import { setSuspended } from "../accounts/standing";
import { type AddCommands, withContext } from "../admin/context";
import type { Database } from "../database/tables";
import { namesOf } from "./names";
import { removePost } from "./removal";
import { listReports, settleReports } from "./reports";

/** Members wrote this text, so its control characters must not reach the operator's terminal. */
const printable = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, " ");

async function printReports(db: Database, withSettled: boolean) {
  const reports = await listReports(db, withSettled);
  const nameOf = await namesOf(
    db,
    reports.flatMap(({ reporterId, reportedId }) => [reporterId, reportedId]),
  );
  const member = (id: string) => `${nameOf(id).name} (${id})`;
  if (reports.length === 0) console.log("No reports are waiting.");
  for (const report of reports) {
    const lines = [
      `Report ${report.id}, ${report.createdAt}${report.settled ? ", settled" : ""}`,
      `  About:    ${report.targetType} ${report.targetId}`,
      `  Member:   ${member(report.reportedId)}`,
      `  Text:     ${report.excerpt}`,
      `  Reason:   ${report.reason}${report.note && `: ${report.note}`}`,
      `  Reporter: ${member(report.reporterId)}`,
    ];
    console.log(`${lines.map(printable).join("\n")}\n`);
  }
}

async function changeStanding(db: Database, member: string, suspended: boolean) {
  const memberId = await findMemberId(db, member);
  if (!(await setSuspended(db, memberId, suspended))) throw new Error("That account is deleted.");
  if (suspended) await settleReports(db, "targetId", memberId);
  console.log(`${member} is ${suspended ? "suspended" : "no longer suspended"}.`);
}

export const moderationCommands: AddCommands = (program) => {
  program
    .command("reports")
    .description("list what members have reported")
    .option("--all", "include reports that are settled")
    .action(({ all }: { all?: true }) => withContext(({ db }) => printReports(db, all ?? false)));

  program
    .command("dismiss-report")
    .argument("<id>", "the report's id")
    .description("settle a report with no action")
    .action((id: string) =>
      withContext(async ({ db }) => {
        if ((await settleReports(db, "id", id)) === 0)
          throw new Error(`No report has the id ${id}.`);
        console.log("The report is dismissed.");
      }),
    );

  program
    .command("remove-post")
    .argument("<id>", "the id of a request or a message")
    .description("remove a request or a message from the server and from every device")
    .action((id: string) =>
      withContext(async (context) => {
        const removed = await removePost(context, id);
        if (!removed) throw new Error(`No request or message has the id ${id}.`);
        console.log(`The ${removed} is removed.`);
      }),
    );

  program
    .command("suspend")
    .argument("<member>", "sign-in address or id")
    .description("end a member's sockets and refuse their calls")
    .action((member: string) => withContext(({ db }) => changeStanding(db, member, true)));

  program
    .command("unsuspend")
    .argument("<member>", "sign-in address or id")
    .description("let a suspended member back in")
    .action((member: string) => withContext(({ db }) => changeStanding(db, member, false)));
};
