import { TYPE_LABELS } from "@maritime/domain/requests/labels";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useMemberId } from "@/requests/hooks/useRequests";
import type { ShownRequest } from "@/requests/shown";
import { nameWithCompany, timeOf } from "@/requests/wording";
import { Button, Cluster } from "@/ui/Button";
import { ScrollBody } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { AuthorActions, UnsentNotice } from "./AuthorActions";
import { StatusMarks } from "./marks";
import { RequestFacts } from "./RequestFacts";
import { RespondActions } from "./RespondActions";
import { Responses } from "./Responses";
import { SafetyRows } from "./SafetyRows";

export function RequestDetail({ request }: { request: ShownRequest }) {
  const { id, title, description, authorId, authorName, authorCompany, createdAt } = request;
  const isMine = authorId === useMemberId();
  const byline = [isMine ? "You" : nameWithCompany(authorName, authorCompany)];
  if (createdAt) byline.push(`posted ${timeOf(createdAt)}`);

  return (
    <Screen
      title={TYPE_LABELS[request.type]}
      actions={
        isMine && (
          <Button
            small
            kind="plain"
            label="Edit"
            onPress={() => router.push(`/requests/${id}/edit`)}
          />
        )
      }
    >
      <ScrollBody>
        <UnsentNotice request={request} />
        <View style={styles.head}>
          <Cluster>
            <StatusMarks request={request} />
          </Cluster>
          <Text role="heading" aria-level={2} variant="figure" selectable>
            {title}
          </Text>
          <Text variant="secondary">{byline.join(" · ")}</Text>
          {description ? <Text selectable>{description}</Text> : null}
        </View>
        {isMine ? <Responses request={request} /> : <RespondActions request={request} />}
        <RequestFacts request={request} isMine={isMine} />
        {isMine ? (
          <AuthorActions request={request} />
        ) : (
          <SafetyRows requestId={id} memberId={authorId} name={authorName} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { gap: 8 } });
