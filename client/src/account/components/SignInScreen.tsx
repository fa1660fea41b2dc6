import { usePathname } from "expo-router";
import { useState } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { startSignIn, useSignIn } from "@/account/hooks/useSignIn";
import { canChooseServer } from "@/platform/defaultServer";
import { useSession } from "@/session/hooks/useSession";
import { session } from "@/session/session";
import { Button } from "@/ui/Button";
import { attempt } from "@/ui/dialog";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Row } from "@/ui/Row";
import { ServerSheet } from "./ServerSheet";
import { Welcome } from "./Welcome";

/** A link to any other screen is followed after sign-in. These lead to Home instead. */
const DEAD_ENDS = /^\/(auth|signed-in|settings)/;

export function SignInScreen() {
  const { status, serverUrl, email, notice } = useSession();
  const { busy, failure } = useSignIn();
  const [isChoosing, setChoosing] = useState(false);
  const path = usePathname();

  const signIn = () =>
    serverUrl ? startSignIn(DEAD_ENDS.test(path) ? "/" : path) : setChoosing(true);
  const openPage = (page: string) =>
    attempt("The page did not open", () => Linking.openURL(serverUrl + page));

  return (
    <Welcome
      title="Maritime Toolkit"
      message="Price voyages, settle laytime and find suppliers, in the office or at sea."
    >
      {notice === "deleted" && (
        <Notice>Your account was deleted, and its records were removed from this device.</Notice>
      )}
      {status === "refused" && (
        <Notice status="warning">
          This device was signed out. Your work is kept: sign in as {email} to sync it.
        </Notice>
      )}
      {failure && <Notice status="danger">{failure}</Notice>}
      <Button kind="primary" label={failure ? "Retry" : "Sign in"} busy={busy} onPress={signIn} />
      {status === "refused" && (
        <Button
          label="Continue offline"
          onPress={() => attempt("The app did not open", session.continueOffline)}
        />
      )}
      {canChooseServer && status === "signedOut" && (
        <Section>
          <Row
            chevron
            title="Server"
            subtitle={serverUrl || "Not chosen yet"}
            onPress={() => setChoosing(true)}
          />
        </Section>
      )}
      {serverUrl !== "" && (
        <View style={styles.links}>
          <Button small kind="plain" label="Terms" onPress={() => openPage("/terms")} />
          <Button small kind="plain" label="Privacy" onPress={() => openPage("/privacy")} />
        </View>
      )}
      {isChoosing && <ServerSheet onClose={() => setChoosing(false)} />}
    </Welcome>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", justifyContent: "center", gap: 16 },
});
