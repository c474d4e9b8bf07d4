import { isMatch } from "date-fns/isMatch";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Stands in for the system picker with a typed value. It ignores the minimum and maximum date. */
export default function DateTimePicker({ mode, title, initialValue, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const pattern = PATTERNS[mode];
  const isValid = text.length === pattern.length && isMatch(text, pattern);

  return (
    <Sheet isVisible onClose={onClose} title={t("common.select")}>
      <TextField label={title} value={text} onChange={setText} hint={pattern.toUpperCase()} />
      <PillButton
        label={t("common.actions.done")}
        disabled={!isValid}
        onPress={() => onConfirm(text)}
      />
    </Sheet>
  );
}
