import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import IconTile from "@/components/common/IconTile";
import { isRetryableUploadError } from "@/utils/attachmentFiles";
import { getErrorMessage } from "@/utils/errorMessages";

function UploadProgress({ fileName, progress }) {
  const { t } = useTranslation();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("handover.files.uploading", { fileName })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="flex-row items-center gap-2"
    >
      <View className="h-1 flex-1 overflow-hidden rounded-full bg-outline">
        <View className="h-1 bg-success" style={{ width: `${percentage}%` }} />
      </View>
      <AppText variant="caption">{t("handover.files.percentage", { percentage })}</AppText>
    </View>
  );
}

/** A file that is queued, being uploaded or refused. */
export default function UploadRow({ upload: { file, progress, error }, onRetry, onRemove }) {
  const { t } = useTranslation();
  const fileName = file.name;

  return (
    <View className="flex-row items-center py-3">
      <IconTile
        icon={error ? "alert-circle-outline" : "cloud-upload-outline"}
        tone={error ? "accent" : "neutral"}
      />
      <View className="flex-1 pl-3 pr-1">
        <AppText weight="medium" numberOfLines={2}>
          {fileName}
        </AppText>
        {error ? (
          <AppText role="alert" variant="caption" color="accent">
            {getErrorMessage(error, t)}
          </AppText>
        ) : (
          <UploadProgress fileName={fileName} progress={progress} />
        )}
      </View>
      {error && isRetryableUploadError(error) ? (
        <IconButton
          variant="filled"
          icon="refresh"
          label={t("handover.files.retryUpload", { fileName })}
          onPress={onRetry}
        />
      ) : null}
      <IconButton
        icon="close"
        color="foregroundMuted"
        label={t("handover.files.cancelUpload", { fileName })}
        onPress={onRemove}
        className="-mr-2.5"
      />
    </View>
  );
}
