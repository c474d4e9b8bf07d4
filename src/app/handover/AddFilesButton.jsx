import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import MenuSheet from "@/components/common/MenuSheet";
import PillButton from "@/components/common/PillButton";
import { useServices } from "@/contexts/ServicesContext";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { uploadsQueued } from "@/store/uploadsSlice";
import { toTurkeyTime } from "@/utils/turkeyTime";

/** Picks documents or photos and queues them as attachments of `kind`. */
export default function AddFilesButton({ jobId, kind, label, variant }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock, filePicker, systemActions } = useServices();
  const { runMutation, isRunning } = useMutationRunner();
  const sourceMenu = useDisclosure();
  const permissionDialog = useDisclosure();

  const createPhotoName = () =>
    t("handover.files.photoName", {
      time: format(toTurkeyTime(clock.now()), "yyyy-MM-dd HH.mm.ss"),
    });

  function queueFiles(pickFiles) {
    runMutation(async () => ({ data: await pickFiles() }), {
      onSuccess: (files) => dispatch(uploadsQueued({ jobId, kind, files })),
    });
  }

  async function takePhoto() {
    if (await filePicker.requestCameraPermission()) return filePicker.takePhoto(createPhotoName());
    permissionDialog.open();
    return [];
  }

  function handleOpenSettings() {
    permissionDialog.close();
    systemActions.openAppSettings();
  }

  const sources = [
    {
      label: t("handover.files.sources.documents"),
      icon: "folder-open-outline",
      onPress: () => queueFiles(filePicker.pickDocuments),
    },
    {
      label: t("handover.files.sources.photos"),
      icon: "images-outline",
      onPress: () => queueFiles(() => filePicker.pickPhotos(createPhotoName())),
    },
    {
      label: t("handover.files.sources.camera"),
      icon: "camera-outline",
      onPress: () => queueFiles(takePhoto),
    },
  ];

  return (
    <>
      <PillButton
        variant={variant}
        icon="add"
        label={label}
        isLoading={isRunning}
        onPress={sourceMenu.open}
      />
      <MenuSheet
        isVisible={sourceMenu.isVisible}
        onClose={sourceMenu.close}
        title={label}
        subtitle={t("handover.files.formats")}
        items={sources}
      />
      <ConfirmDialog
        isVisible={permissionDialog.isVisible}
        onClose={permissionDialog.close}
        title={t("handover.files.cameraDeniedTitle")}
        message={t("handover.files.cameraDeniedMessage")}
        confirmLabel={t("common.actions.openSettings")}
        onConfirm={handleOpenSettings}
      />
    </>
  );
}
