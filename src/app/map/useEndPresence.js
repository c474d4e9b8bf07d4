import { useTranslation } from "react-i18next";

import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useEndPresenceMutation } from "@/store/mapApi";

export function useEndPresence() {
  const { t } = useTranslation();
  const [deletePresence] = useEndPresenceMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const endPresence = () =>
    runMutation(deletePresence, { successMessage: t("map.presence.ended") });

  return { endPresence, isEnding: isRunning };
}
