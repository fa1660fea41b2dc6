import * as z from "zod";
import { allowedServer } from "@/account/allowedServer";
import { signInState } from "@/account/hooks/useSignIn";
import { TextField } from "@/forms/fields";
import { FormSheet } from "@/forms/FormScreen";
import { useEditor } from "@/forms/useEditor";
import { useSession } from "@/session/hooks/useSession";
import { session } from "@/session/session";
import { ScrollBody } from "@/ui/layout";
import { Section } from "@/ui/Section";

const schema = z.object({ address: allowedServer });

export function ServerSheet({ onClose }: { onClose: () => void }) {
  const { serverUrl } = useSession();
  const editor = useEditor({
    schema,
    initial: { address: serverUrl },
    draftKey: null,
    async onSave({ address }) {
      if (address !== serverUrl) await session.chooseServer(address);
      signInState.failure = null;
    },
    onSaved: onClose,
  });
  return (
    <FormSheet editor={editor} title="Server" onClose={onClose}>
      <ScrollBody>
        <Section footer="Ask whoever runs Maritime Toolkit for your company, or paste your invitation link.">
          <TextField
            control={editor.control}
            name="address"
            label="Server address"
            placeholder="ships.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
        </Section>
      </ScrollBody>
    </FormSheet>
  );
}
