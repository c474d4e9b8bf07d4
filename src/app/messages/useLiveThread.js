import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useIsOffline } from "@/contexts/OfflineContext";
import { useServices } from "@/contexts/ServicesContext";
import { useMarkThreadReadMutation } from "@/store/messagesApi";
import { selectUserId } from "@/store/sessionSlice";
import { selectVisibleThreadId, threadBlurred, threadFocused } from "@/store/visibilitySlice";

/** Joins the room of `threadId`, and marks `messages` as read while the screen is visible. */
export function useLiveThread(threadId, messages) {
  const dispatch = useDispatch();
  const { realtime } = useServices();
  const userId = useSelector(selectUserId);
  const isVisible = useSelector(selectVisibleThreadId) === threadId;
  const isOffline = useIsOffline();
  const [markThreadRead] = useMarkThreadReadMutation();
  const lastReceivedSequence = messages?.find(({ senderId }) => senderId !== userId)?.sequence;

  useEffect(
    () =>
      realtime.joinRoom({
        joinEvent: "thread:join",
        leaveEvent: "thread:leave",
        payload: { threadId },
      }),
    [realtime, threadId],
  );

  useFocusEffect(
    useCallback(() => {
      dispatch(threadFocused(threadId));
      return () => dispatch(threadBlurred(threadId));
    }, [dispatch, threadId]),
  );

  useEffect(() => {
    if (isVisible && !isOffline && lastReceivedSequence)
      markThreadRead({ threadId, sequence: lastReceivedSequence });
  }, [isVisible, isOffline, lastReceivedSequence, threadId, markThreadRead]);
}
