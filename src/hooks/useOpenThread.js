import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "react-redux";

import { useMutationRunner } from "@/hooks/useMutationRunner";
import { selectListedThreads, useOpenThreadMutation } from "@/store/messagesApi";

/**
 * `openThread({ userId, jobId })` navigates to the job thread with `userId`, or without `jobId` to
 * the map thread, and resolves to true on success. A cached thread opens without a connection.
 */
export function useOpenThread() {
  const navigation = useNavigation();
  const store = useStore();
  const [requestThread] = useOpenThreadMutation();
  const { runMutation, isRunning } = useMutationRunner();

  const openThread = useCallback(
    ({ userId, jobId }) => {
      const cachedThread = selectListedThreads(store.getState()).find(
        (thread) => thread.counterpart.id === userId && thread.jobId === (jobId ?? null),
      );
      return runMutation(
        () => (cachedThread ? { data: cachedThread } : requestThread({ userId, jobId })),
        {
          onSuccess: (thread) => navigation.navigate("Thread", { threadId: thread.id }),
        },
      );
    },
    [navigation, requestThread, runMutation, store],
  );

  return { openThread, isOpening: isRunning };
}
