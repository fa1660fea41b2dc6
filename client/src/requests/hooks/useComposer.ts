import { messageSchema } from "@maritime/domain/requests/message";
import { threadId } from "@maritime/domain/requests/wire";
import { useRef, useState } from "react";
import { useDraft } from "@/forms/useDraft";
import { newId } from "@/platform/ids";
import { objectionIn } from "@/requests/actions";
import { queueWrite } from "@/sync/hooks/useOutbox";
import { reasonOf } from "@/ui/dialog";

interface Composing {
  text: string;
  setText: (text: string) => void;
  failure: string | null;
  send: () => Promise<void>;
}

/** The message being typed in one thread. It is kept until the outbox has it. */
export function useComposer(requestId: string, responderId: string): Composing {
  const [text, show] = useState("");
  const [failure, setFailure] = useState<string | null>(null);
  const now = useRef({ text: "", isSending: false }).current;
  const keep = useDraft(`reply:${threadId(requestId, responderId)}`, setText);

  function setText(next: string): void {
    show((now.text = next));
    setFailure(null);
    keep(next || null);
  }

  async function send(): Promise<void> {
    if (now.isSending) return;
    const body = now.text;
    const { data, error } = messageSchema.safeParse({ id: newId(), requestId, responderId, body });
    if (!data) return setFailure(error.issues[0]?.message ?? null);
    now.isSending = true;
    try {
      const objection = await objectionIn(data);
      if (objection) return setFailure(objection.message);
      await queueWrite("messages", data);
      // Whatever was typed in the meantime is the start of the next message.
      setText(now.text.startsWith(body) ? now.text.slice(body.length) : now.text);
    } catch (cause) {
      setFailure(`Not sent. ${reasonOf(cause)}`);
    } finally {
      now.isSending = false;
    }
  }

  return { text, setText, failure, send };
}
