import {
  type ProfileInput,
  profileInputSchema,
  ROLE_LABELS,
} from "@maritime/domain/accounts/profile";
import { useEffect } from "react";
import { submitTo } from "@/account/submit";
import { SelectField, TextField } from "@/forms/fields";
import { FormScope, FormScreen } from "@/forms/FormScreen";
import { type Editor, useEditor } from "@/forms/useEditor";
import { useSession } from "@/session/hooks/useSession";
import { session } from "@/session/session";
import { Button } from "@/ui/Button";
import { attempt } from "@/ui/dialog";
import { ScrollBody } from "@/ui/layout";
import { goBack } from "@/ui/navigation";
import { Section } from "@/ui/Section";
import { Welcome } from "./Welcome";

const ROLES = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

function useProfileEditor(onSaved?: () => void): Editor<ProfileInput> {
  const { displayName = "", company = null, roleTag } = useSession().profile ?? {};
  const editor: Editor<ProfileInput> = useEditor({
    schema: profileInputSchema,
    initial: { displayName, company, roleTag },
    draftKey: null,
    onSave: (input) => submitTo(editor.form, () => session.saveProfile(input)),
    onSaved,
  });
  return editor;
}

function ProfileFields({ editor: { control } }: { editor: Editor<ProfileInput> }) {
  return (
    <Section footer="Members see these beside your requests and messages. Your e-mail address is never shown.">
      <TextField control={control} name="displayName" label="Name" autoComplete="name" />
      <TextField
        control={control}
        name="company"
        label="Company"
        placeholder="Optional"
        blankAsNull
      />
      <SelectField control={control} name="roleTag" label="Role" options={ROLES} />
    </Section>
  );
}

export function FirstProfileScreen() {
  const { email } = useSession();
  const editor = useProfileEditor();
  return (
    <Welcome title="Welcome aboard" message={`You are signed in as ${email}.`}>
      <FormScope editor={editor}>
        <ProfileFields editor={editor} />
        <Button kind="primary" label="Continue" busy={editor.saving} onPress={editor.save} />
        <Button
          kind="plain"
          label="Use another account"
          onPress={() => attempt("Sign-out did not finish", session.signOut)}
        />
      </FormScope>
    </Welcome>
  );
}

export function ProfileScreen() {
  const { email } = useSession();
  const editor = useProfileEditor(() => goBack("/settings"));
  // With no link, the copy on this device is shown.
  useEffect(() => void session.refreshProfile().catch(() => {}), []);
  return (
    <FormScreen editor={editor} title="Profile" subtitle={email ?? undefined}>
      <ScrollBody>
        <ProfileFields editor={editor} />
      </ScrollBody>
    </FormScreen>
  );
}
