import { useSession } from "@/session/hooks/useSession";

/** Whether the tools can be used, as against one of the screens that come before them. */
export function useIsAppOpen(): boolean {
  const { status } = useSession();
  return status === "signedIn" || status === "offline";
}
