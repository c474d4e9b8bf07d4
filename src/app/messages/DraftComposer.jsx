import { useDispatch, useSelector } from "react-redux";

import MessageComposer from "@/components/messages/MessageComposer";
import { draftChanged, queueMessage, selectDraft } from "@/store/outboxSlice";

/** The only reader of the persisted draft of `threadId`, so a keystroke re-renders nothing else. */
export default function DraftComposer({ threadId, onQueue }) {
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, threadId));

  function handleSend(text) {
    dispatch(queueMessage({ threadId, text }));
    onQueue();
  }

  return (
    <MessageComposer
      value={draft}
      onChange={(text) => dispatch(draftChanged({ threadId, text }))}
      onSend={handleSend}
    />
  );
}
