import {
  MIN_PASSWORD_LENGTH,
  type PasswordChange,
  passwordChangeSchema,
} from "@maritime/domain/accounts/account";
import { changePassword } from "@/account/actions";
import { submitTo } from "@/account/submit";
import { TextField } from "@/forms/fields";
import { FormScreen } from "@/forms/FormScreen";
import { type Editor, useEditor } from "@/forms/useEditor";
import { ScrollBody } from "@/ui/layout";
import { goBack } from "@/ui/navigation";
import { Section } from "@/ui/Section";
import { toast } from "@/ui/Toast";

export function PasswordScreen() {
  const editor: Editor<PasswordChange> = useEditor({
    schema: passwordChangeSchema,
    initial: { currentPassword: "", newPassword: "" },
    draftKey: null,
    onSave: (change) => submitTo(editor.form, () => changePassword(change)),
    onSaved() {
      toast("Password changed");
      goBack("/settings");
    },
  });
  const secret = {
    control: editor.control,
    secureTextEntry: true,
    autoCapitalize: "none",
  } as const;
  return (
    <FormScreen editor={editor} title="Change password">
      <ScrollBody>
        <Section footer="Your other devices are signed out at once. Work that they have not sent yet stays on them.">
          <TextField
            {...secret}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
          />
          <TextField
            {...secret}
            name="newPassword"
            label="New password"
            autoComplete="new-password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          />
        </Section>
      </ScrollBody>
    </FormScreen>
  );
}
