import Constants from "expo-constants";
import { useEffect } from "react";
import { proxy, useSnapshot } from "valtio";
import { storage } from "@/platform/storage";
import { useSession } from "@/session/hooks/useSession";

const OPT_OUT_KEY = "crash-reports-off";
const dsn = Constants.expoConfig?.extra?.sentryDsn as string | undefined;

/** A build with no DSN never loads Sentry, and shows no switch. */
export const CAN_REPORT_CRASHES = Boolean(dsn);

const choice = proxy({ allowed: false });
let running: Promise<typeof import("@/settings/sentry")> | undefined;

/** Reporting is a courtesy: a part that will not load, as with no link, must not trouble the member. */
function withSentry(action: (sentry: typeof import("@/settings/sentry")) => unknown): void {
  running?.then(action).catch(() => undefined);
}

function apply(allowed: boolean): void {
  choice.allowed = allowed;
  withSentry((sentry) => sentry.close());
  running = allowed ? import("@/settings/sentry") : undefined;
  withSentry((sentry) => sentry.startSentry({ dsn }));
}

export async function allowCrashReports(allowed: boolean): Promise<void> {
  await (allowed ? storage.remove(OPT_OUT_KEY) : storage.set(OPT_OUT_KEY, "1"));
  apply(allowed);
}

export function useCrashReportsAllowed(): boolean {
  return useSnapshot(choice).allowed;
}

export function reportCrash(error: Error): void {
  withSentry((sentry) => sentry.captureException(error));
}

/** Called once, by the root layout. */
export function useCrashReports(): void {
  const { accountId } = useSession();
  const allowed = useCrashReportsAllowed();
  useEffect(() => {
    if (CAN_REPORT_CRASHES) void storage.get(OPT_OUT_KEY).then((off) => apply(!off));
  }, []);
  useEffect(
    () => withSentry((sentry) => sentry.setUser(accountId ? { id: accountId } : null)),
    [accountId, allowed],
  );
}
