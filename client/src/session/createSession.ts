import type { Profile, ProfileInput } from "@maritime/domain/accounts/profile";
import { attachBearer } from "./bearer";
import { createKeeper, fetchAccount, type KeeperParts, type TokenKeeper } from "./keeper";
import { PATIENCE_MS, requestTokens, revokeTokens, type Tokens } from "./oauth";
import { type AccountRef, isSameAccount, NO_ACCOUNT, type SessionState } from "./state";
import { createVault, type VaultParts } from "./vault";

export type SessionParts = VaultParts & KeeperParts;

export interface AuthorizationCode {
  serverUrl: string;
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface Session extends Omit<TokenKeeper, "heed"> {
  state: SessionState;
  /** Reads what the device remembers. It needs no network. */
  load(): Promise<void>;
  /** False if the server refuses the code. */
  finishSignIn(code: AuthorizationCode): Promise<boolean>;
  saveProfile(input: ProfileInput): Promise<void>;
  /** Takes up changes made on other devices. */
  refreshProfile(): Promise<void>;
  continueOffline(): Promise<void>;
  /** Back from "Continue offline" to the sign-in screen. */
  showSignIn(): Promise<void>;
  /** Forgets the account and its tokens at once, and revokes them if the server can be reached. */
  signOut(): Promise<void>;
  /** Only while signed out. */
  chooseServer(serverUrl: string): Promise<void>;
}

/** The whole of sign-in, with no React Native in it. It makes `parts.http` send the token. */
export function createSession(parts: SessionParts): Session {
  const { http, clock } = parts;
  const vault = createVault(parts);
  const { state } = vault;
  const keeper = createKeeper(vault, parts);
  attachBearer(http, keeper);

  function revokeQuietly(tokens: Tokens | null): void {
    if (tokens) revokeTokens(http, tokens).catch(() => {});
  }

  async function keepProfile(account: AccountRef, profile: Profile): Promise<void> {
    if (profile?.id !== account.accountId) throw new Error("The server did not answer.");
    await vault.change(({ session }) =>
      isSameAccount(account, session) ? { session: { ...session, profile } } : {},
    );
  }

  const setContinuedOffline = (continuedOffline: boolean) =>
    vault.change(({ session }) => ({ session: { ...session, continuedOffline } }));

  return {
    ...keeper,
    state,
    load: vault.load,
    continueOffline: () => setContinuedOffline(true),
    showSignIn: () => setContinuedOffline(false),

    async finishSignIn({ serverUrl, code, codeVerifier, redirectUri }) {
      const tokens = await requestTokens(http, clock, serverUrl, {
        grant_type: "authorization_code",
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      });
      if (!tokens) return false;
      const { id, email, profile } = await fetchAccount(http, tokens);
      await vault.change((held) => {
        revokeQuietly(held.tokens);
        const session = { serverUrl, accountId: id, email, profile, continuedOffline: false };
        return { session, tokens };
      });
      state.notice = null;
      return true;
    },

    async saveProfile(input) {
      const account = keeper.currentAccount();
      const { data } = await http.request<Profile>({
        method: state.profile ? "PUT" : "POST",
        url: "/profile",
        data: input,
        timeout: PATIENCE_MS,
        account,
      });
      await keepProfile(account, data);
    },

    async refreshProfile() {
      const account = keeper.currentAccount();
      await keepProfile(account, (await http.get<Profile>("/profile", { account })).data);
    },

    async signOut() {
      await vault.change(({ session, tokens }) => {
        revokeQuietly(tokens);
        return { session: { ...session, ...NO_ACCOUNT }, tokens: null };
      });
      if (state.notice === "suspended") state.notice = null;
    },

    chooseServer: (serverUrl) =>
      vault.change(({ tokens }) => (tokens ? {} : { session: { ...NO_ACCOUNT, serverUrl } })),
  };
}
