import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import TextLink from "@/components/common/TextLink";
import MessageBubble from "@/components/messages/MessageBubble";
import { useFormatters } from "@/hooks/useFormatters";
import { getErrorMessage } from "@/utils/errorMessages";

/** A read-only thread refuses every retry, and its footer already says why. */
function FailureActions({ errorCode, isReadOnly, onRetry, onDelete }) {
  const { t } = useTranslation();
  const deleteLink = (
    <TextLink role="button" label={t("common.actions.delete")} color="accent" onPress={onDelete} />
  );

  if (isReadOnly) return <View className="self-end">{deleteLink}</View>;
  return (
    <View className="max-w-[82%] items-end self-end pt-1">
      <AppText variant="caption" role="alert" className="text-right">
        {getErrorMessage({ code: errorCode }, t)}
      </AppText>
      <View className="flex-row gap-4">
        {deleteLink}
        <TextLink role="button" label={t("common.actions.retry")} onPress={onRetry} />
      </View>
    </View>
  );
}

/** The message's fields are separate props, so that a refetch re-renders no unchanged row. */
function MessageRow({
  id,
  clientMessageId,
  counterpartName,
  text,
  sentAt,
  status,
  errorCode,
  startsDay,
  isReadOnly,
  onLongPress,
  onRetry,
  onDelete,
}) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();

  return (
    <View className="px-4 pb-2">
      {startsDay ? (
        <AppText variant="caption" className="py-2 text-center">
          {formatRelativeDay(sentAt)}
        </AppText>
      ) : null}
      <MessageBubble
        senderName={status === "received" ? counterpartName : t("messages.thread.you")}
        text={text}
        sentAt={sentAt}
        status={status}
        onLongPress={() => onLongPress({ id, text, status })}
      />
      {status === "failed" ? (
        <FailureActions
          errorCode={errorCode}
          isReadOnly={isReadOnly}
          onRetry={() => onRetry(clientMessageId)}
          onDelete={() => onDelete(clientMessageId)}
        />
      ) : null}
    </View>
  );
}

export default memo(MessageRow);
