import { accountDeletionSchema } from "@maritime/domain/accounts/account";
import { router } from "expo-router";
import { deleteMyAccount } from "@/account/actions";
import { submitTo } from "@/account/submit";
import { TextField } from "@/forms/fields";
import { FormScope } from "@/forms/FormScreen";
import { type Editor, useEditor } from "@/forms/useEditor";
import { useSession } from "@/session/hooks/useSession";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialog";
import { ScrollBody } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export function DeleteAccountScreen() {
  const { email } = useSession();
  const editor: Editor<{ password: string }> = useEditor({
    schema: accountDeletionSchema,
    initial: { password: "" },
    draftKey: null,
    async onSave({ password }) {
      const isSure = await confirm({
        title: `Delete ${email}?`,
        message: "This cannot be undone.",
        confirmLabel: "Delete",
        destructive: true,
      });
      if (isSure) await submitTo(editor.form, () => deleteMyAccount(password));
    },
  });
  return (
    <Screen title="Delete my account" subtitle={email ?? undefined}>
      <FormScope editor={editor}>
        <ScrollBody>
          <Text>
            Your private records, profile and contact details are erased from the server, and from
            each of your devices when it next connects. People you wrote to keep the thread, under
            the name “Deleted member”.
          </Text>
          <Button label="Export my data first" onPress={() => router.push("/settings/export")} />
          <Section>
            <TextField
              control={editor.control}
              name="password"
              label="Password"
              secureTextEntry
              autoCapitalize="none"
              autoComplete="current-password"
            />
          </Section>
          <Button
            kind="danger"
            label="Delete my account"
            busy={editor.saving}
            onPress={editor.save}
          />
        </ScrollBody>
      </FormScope>
    </Screen>
  );
}
