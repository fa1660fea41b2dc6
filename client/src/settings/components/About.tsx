import Constants from "expo-constants";
import { Linking } from "react-native";
import { useSession } from "@/session/hooks/useSession";
import { CREDITS } from "@/settings/credits";
import {
  allowCrashReports,
  CAN_REPORT_CRASHES,
  useCrashReportsAllowed,
} from "@/settings/hooks/useCrashReports";
import { attempt } from "@/ui/dialog";
import { SwitchRow } from "@/ui/inputs/choiceRows";
import { ScrollBody } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Row, ValueRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export function About() {
  const { serverUrl } = useSession();
  const allowed = useCrashReportsAllowed();
  const visit = (page: string) => () =>
    attempt("Not opened", () => Linking.openURL(serverUrl + page));
  return (
    <Screen title="About">
      <ScrollBody>
        <Notice status="warning">
          Not for navigation. Routes, distances and port facts are for commercial planning. Confirm
          drafts and restrictions with the port's agent.
        </Notice>
        <Section>
          <ValueRow label="Version" value={Constants.expoConfig?.version ?? "Unknown"} />
          <Row chevron title="Privacy" onPress={visit("/privacy")} />
          <Row chevron title="Terms" onPress={visit("/terms")} />
          {CAN_REPORT_CRASHES && (
            <SwitchRow
              label="Send crash reports"
              hint="A report holds your user id and the place in the code, and nothing that you typed."
              value={allowed}
              onChange={(next) => attempt("Not changed", () => allowCrashReports(next))}
            />
          )}
        </Section>
        <Section title="Data">
          {CREDITS.map(({ what, source }) => (
            <Row key={what} title={what}>
              <Text variant="secondary">{source}</Text>
            </Row>
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
