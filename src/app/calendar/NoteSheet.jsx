import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import ActionFooter from "@/components/common/ActionFooter";
import FormSheet from "@/components/common/FormSheet";
import PillButton from "@/components/common/PillButton";
import TextField from "@/components/common/TextField";
import { NOTE_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useCreateNoteMutation, useUpdateNoteMutation } from "@/store/calendarApi";
import { bindField } from "@/utils/bindField";
import { buildTextSchema } from "@/utils/textSchema";

/** Edits `note`, or creates it if it has no `id`. */
export default function NoteSheet({ note, onClose }) {
  const { t } = useTranslation();
  const idempotencyKey = useIdempotencyKey();
  const [createNote] = useCreateNoteMutation();
  const [updateNote] = useUpdateNoteMutation();
  const { runMutation, isRunning } = useMutationRunner();

  function saveNote(text) {
    const { id: noteId, jobId } = note;
    return noteId
      ? updateNote({ jobId, noteId, text })
      : createNote({ jobId, text, idempotencyKey });
  }

  const formik = useFormik({
    initialValues: { text: note.text },
    validationSchema: () =>
      object({
        text: buildTextSchema(NOTE_INPUT_LIMITS.text, t).required(t("common.validation.required")),
      }),
    onSubmit: ({ text }, form) =>
      runMutation(() => saveNote(text.trim()), {
        form,
        successMessage: t("calendar.notes.saved"),
        onSuccess: onClose,
      }),
  });

  return (
    <FormSheet
      hasUnsavedChanges={formik.dirty}
      onClose={onClose}
      title={t(note.id ? "calendar.notes.edit" : "calendar.notes.add")}
      footer={
        <ActionFooter>
          <PillButton
            label={t("common.actions.save")}
            isLoading={isRunning}
            onPress={formik.handleSubmit}
          />
        </ActionFooter>
      }
    >
      <TextField
        {...bindField(formik, "text")}
        label={t("calendar.notes.text")}
        placeholder={t("calendar.notes.placeholder")}
        maxLength={NOTE_INPUT_LIMITS.text.maxLength}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
