import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";
import { useFormatters } from "@/hooks/useFormatters";

function NoteCard({ note, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Card>
      <AppText selectable>{note.text}</AppText>
      <View className="-mb-3 -mr-3 flex-row items-center">
        <AppText variant="caption" className="flex-1">
          {formatDateTime(note.updatedAt)}
        </AppText>
        <IconButton
          icon="create-outline"
          color="foregroundMuted"
          label={t("calendar.notes.edit")}
          onPress={() => onEdit(note)}
        />
        <IconButton
          icon="trash-outline"
          color="foregroundMuted"
          label={t("calendar.notes.delete")}
          onPress={() => onDelete(note)}
        />
      </View>
    </Card>
  );
}

export default memo(NoteCard);
