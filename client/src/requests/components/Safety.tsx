import type { ServerConfig } from "@maritime/domain/accounts/account";
import { contactLink } from "@maritime/domain/requests/contact";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { setBlocked } from "@/requests/actions";
import { useBoard } from "@/requests/hooks/useBoard";
import { ALERTS_NOTE } from "@/requests/wording";
import { api } from "@/session/session";
import { accountCache } from "@/sync/accountCache";
import { Button } from "@/ui/Button";
import { attempt } from "@/ui/dialog";
import { ScrollBody } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const SUPPORT_KEY = "board:support";

const RULES = {
  "Requests are public, threads are private":
    "Every member can read a request. A thread, with its quotes, is for the author and one responder.",
  [ALERTS_NOTE.slice(0, -1)]:
    "There are no push notifications, since those need a hosted service. Unread counts wait for you on Home.",
  "Members are not vetted":
    "Check a supplier, and any bank details, before you order. Report anything that looks wrong.",
};

/** The operator's address, as last heard if there is no link now. */
function useSupportEmail(): string | null {
  const [address, setAddress] = useState<string | null>(null);
  useEffect(() => {
    const cache = accountCache.bound();
    async function load() {
      setAddress(await cache.get<string>(SUPPORT_KEY));
      const { data } = await api.get<ServerConfig>("/config");
      if (data.product !== "maritime-toolkit") return;
      setAddress(data.supportEmail);
      await cache.set(SUPPORT_KEY, data.supportEmail);
    }
    load().catch(() => undefined);
  }, []);
  return address;
}

export function Safety() {
  const { blocked } = useBoard();
  const contactValue = useSupportEmail();
  const link = contactLink({ contactMethod: "email", contactValue });

  return (
    <Screen title="Safety and support">
      <ScrollBody>
        <Section title="How the board works">
          {Object.entries(RULES).map(([title, words]) => (
            <Row key={title} title={title}>
              <Text variant="secondary">{words}</Text>
            </Row>
          ))}
        </Section>
        <Section title="Blocked members">
          {blocked.map(({ id, name, company }) => (
            <Row
              key={id}
              title={name}
              subtitle={company ?? undefined}
              trailing={
                <Button
                  small
                  kind="plain"
                  label="Unblock"
                  accessibleName={`Unblock ${name}`}
                  onPress={() => setBlocked(id, false)}
                />
              }
            />
          ))}
          {blocked.length === 0 && (
            <Row
              title="Nobody is blocked"
              subtitle="Block a member from their request or thread."
            />
          )}
        </Section>
        <Section title="Support">
          {link ? (
            <Row
              chevron
              title="Write to support"
              subtitle={contactValue ?? undefined}
              onPress={() => attempt("Not opened", () => Linking.openURL(link))}
            />
          ) : (
            <Row
              title="No support address is known"
              subtitle="A report reaches whoever runs this server."
            />
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
