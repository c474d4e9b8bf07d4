import { useState } from "react";
import { useTranslation } from "react-i18next";

import NoteSheet from "@/app/calendar/NoteSheet";
import NoteCard from "@/components/calendar/NoteCard";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import PillButton from "@/components/common/PillButton";
import SectionHeader from "@/components/common/SectionHeader";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useDeleteNoteMutation } from "@/store/calendarApi";

export default function NoteSection({ jobId, notes }) {
  const { t } = useTranslation();
  const [noteToEdit, setNoteToEdit] = useState(null);
  const [noteToDelete, setNoteToDelete] = useState(null);
  const [deleteNote] = useDeleteNoteMutation();
  const { runMutation, isRunning } = useMutationRunner();

  function handleDelete() {
    runMutation(() => deleteNote({ jobId, noteId: noteToDelete.id }), {
      successMessage: t("calendar.notes.deleted"),
      onSuccess: () => setNoteToDelete(null),
    });
  }

  return (
    <>
      <SectionHeader title={t("calendar.notes.title")} caption={t("calendar.notes.privacy")} />
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} onEdit={setNoteToEdit} onDelete={setNoteToDelete} />
      ))}
      <PillButton
        variant="surface"
        icon="add"
        label={t("calendar.notes.add")}
        onPress={() => setNoteToEdit({ jobId, text: "" })}
      />
      {noteToEdit ? <NoteSheet note={noteToEdit} onClose={() => setNoteToEdit(null)} /> : null}
      <ConfirmDialog
        isVisible={noteToDelete !== null}
        title={t("calendar.notes.deleteTitle")}
        message={t("calendar.notes.deleteMessage")}
        confirmLabel={t("common.actions.delete")}
        isDestructive
        isLoading={isRunning}
        onConfirm={handleDelete}
        onClose={() => setNoteToDelete(null)}
      />
    </>
  );
}
