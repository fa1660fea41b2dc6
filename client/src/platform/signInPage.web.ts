import { webRedirect } from "@maritime/domain/accounts/oauth";
import type { SignInPage } from "./signInPage";

export const signInPage: SignInPage = {
  redirectUri: webRedirect(window.location.origin),
  // In this tab, because browsers block a pop-up that opens after a wait for the server.
  async open(request, server) {
    window.location.assign(await request.makeAuthUrlAsync(server));
    return null;
  },
};
