import { PHONE_REDIRECT } from "@maritime/domain/accounts/oauth";
import type { AuthRequest, AuthDiscoveryDocument } from "expo-auth-session";

export interface SignInPage {
  redirectUri: string;
  /** Gives the address that the page redirected to, or null if the answer will not come this way. */
  open(request: AuthRequest, server: AuthDiscoveryDocument): Promise<string | null>;
}

export const signInPage: SignInPage = {
  redirectUri: PHONE_REDIRECT,
  async open(request, server) {
    // The page needs no cookies, and this spares iOS's question about sharing them.
    const result = await request.promptAsync(server, { preferEphemeralSession: true });
    return "url" in result ? result.url : null;
  },
};
