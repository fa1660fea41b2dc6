import { MAX_NOTES_LENGTH } from "@maritime/domain/agents/agent";
import { showAgentsAt, useAgentFilter } from "@/agents/hooks/useAgentFilter";
import { TextField, useField } from "@/forms/fields";
import { FormScreen } from "@/forms/FormScreen";
import { useRecordEditor } from "@/forms/useRecordEditor";
import { PortField } from "@/ports/components/PortField";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/layout";
import { goBack } from "@/ui/navigation";
import { Section } from "@/ui/Section";
import { StarsRow } from "./Stars";

function RatingField() {
  const { value, error, onChange } = useField({ name: "rating" }, null as number | null);
  return <StarsRow {...{ value, error, onChange }} />;
}

/** Edits the agent with `id`, or starts a new one, at `portId` if that is given. */
export function AgentForm({ id, portId }: { id?: string; portId?: string }) {
  const shownPortId = useAgentFilter();
  const editor = useRecordEditor("agents", {
    id,
    draftKey: portId && `agents/${portId}`,
    blank: () => ({
      portId,
      name: "",
      company: "",
      phone: null,
      email: null,
      notes: "",
      rating: null,
    }),
    onSaved(agent) {
      // The list must not hide the agent that was just saved.
      if (agent.portId !== shownPortId) showAgentsAt(null);
      goBack("/agents");
    },
  });
  const { control, record } = editor;
  return (
    <FormScreen
      editor={editor}
      kind={id ? "page" : "sheet"}
      title={id ? (record?.name ?? "Agent") : "New agent"}
    >
      <ScrollBody>
        <Section>
          <PortField control={control} name="portId" label="Port" />
          <TextField control={control} name="name" label="Name" autoCapitalize="words" />
          <TextField control={control} name="company" label="Company" autoCapitalize="words" />
        </Section>
        <Section>
          <TextField control={control} name="phone" label="Phone" inputMode="tel" blankAsNull />
          <TextField
            control={control}
            name="email"
            label="E-mail"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            blankAsNull
          />
        </Section>
        <Section footer="Your agents, ratings and notes are private.">
          <RatingField />
          <TextField
            control={control}
            name="notes"
            label="Notes"
            multiline
            limit={MAX_NOTES_LENGTH}
          />
        </Section>
        {id && record && (
          <Button
            kind="danger"
            label="Delete agent"
            onPress={async () => (await editor.remove(record.name)) && goBack("/agents")}
          />
        )}
      </ScrollBody>
    </FormScreen>
  );
}
