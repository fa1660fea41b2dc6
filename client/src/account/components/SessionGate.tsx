import { useLinkingURL } from "expo-linking";
import { type PropsWithChildren, useCallback, useEffect, useState } from "react";
import { useIsAppOpen } from "@/account/hooks/useIsAppOpen";
import { takeRedirect } from "@/account/hooks/useSignIn";
import { useSession } from "@/session/hooks/useSession";
import { session } from "@/session/session";
import { Button } from "@/ui/Button";
import { reasonOf } from "@/ui/dialog";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { FirstProfileScreen } from "./ProfileScreens";
import { SignInScreen } from "./SignInScreen";

/** Shows its children to a member, and to anyone else the way in. The address is left as it is. */
export function SessionGate({ children }: PropsWithChildren) {
  const { status } = useSession();
  const isOpen = useIsAppOpen();
  const link = useLinkingURL();
  const [fault, setFault] = useState<string | null>(null);

  const load = useCallback(() => {
    session.load().catch((error: unknown) => setFault(reasonOf(error)));
  }, []);
  useEffect(load, [load]);
  useEffect(() => {
    if (link) void takeRedirect(link);
  }, [link]);

  if (isOpen) return children;
  if (status === "needsProfile") return <FirstProfileScreen />;
  if (status !== "loading") return <SignInScreen />;
  if (fault === null) return <Loading />;
  return (
    <EmptyState message={`This device's storage cannot be read. ${fault}`}>
      <Button small label="Retry" onPress={load} />
    </EmptyState>
  );
}
