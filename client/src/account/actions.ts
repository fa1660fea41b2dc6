import type { PasswordChange } from "@maritime/domain/accounts/account";
import { saveTextFile } from "@/platform/files";
import { explainFailure } from "@/session/refusals";
import { api, session } from "@/session/session";

/** An account of 50,000 records takes a while over a ship's link. */
const EXPORT_TIMEOUT_MS = 600_000;

/** A Wi-Fi portal answers 200 as well, so success is the server's own word and not the status. */
function confirmed<Answer>(data: Answer | null, key: keyof Answer): Answer {
  if (!data?.[key]) throw new Error("The server did not answer.");
  return data;
}

export async function changePassword(change: PasswordChange): Promise<void> {
  confirmed((await api.put<{ changed: true }>("/account/password", change)).data, "changed");
}

export async function deleteMyAccount(password: string): Promise<void> {
  const account = session.currentAccount();
  const { data } = await api.delete<{ deleted: true }>("/account", { account, data: { password } });
  confirmed(data, "deleted");
  await session.accountWasDeleted(account);
}

export async function exportMyData(): Promise<void> {
  const data = await api
    .get<{ exportedAt: string }>("/account/export", { timeout: EXPORT_TIMEOUT_MS })
    .then((answer) => confirmed(answer.data, "exportedAt"))
    .catch((error: unknown) => Promise.reject(new Error(explainFailure(error))));
  await saveTextFile({
    name: `maritime-toolkit-${data.exportedAt.slice(0, 10)}.json`,
    mimeType: "application/json",
    text: JSON.stringify(data, null, 2),
  });
}
