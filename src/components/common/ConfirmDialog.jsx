import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import AppText from "@/components/common/AppText";
import ButtonRow from "@/components/common/ButtonRow";
import Overlay from "@/components/common/Overlay";
import PillButton from "@/components/common/PillButton";

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading = false,
  children,
}) {
  const { t } = useTranslation();

  if (!isVisible) return null;
  return (
    <Overlay alignment="center" onClose={onClose}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="mx-6 my-16 shrink gap-5 rounded-sheet bg-surface p-5"
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2"
        >
          <AppText variant="title" role="heading" aria-level={2}>
            {title}
          </AppText>
          {message ? <AppText color="foregroundMuted">{message}</AppText> : null}
          {children}
        </ScrollView>
        <ButtonRow>
          <PillButton
            variant="secondary"
            label={cancelLabel ?? t("common.actions.cancel")}
            onPress={onClose}
            className="grow"
          />
          <PillButton
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={onConfirm}
            isLoading={isLoading}
            className="grow"
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}
