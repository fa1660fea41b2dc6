import { type Href, Redirect } from "expo-router";
import { useSignIn } from "@/account/hooks/useSignIn";

/** Where the sign-in page sends a member back to. By the time this shows, the gate has let them in. */
export function SignedInRedirect() {
  return <Redirect href={useSignIn().returnTo as Href} />;
}
