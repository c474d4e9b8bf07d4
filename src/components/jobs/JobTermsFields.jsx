import { useTranslation } from "react-i18next";

import FieldRow from "@/components/common/FieldRow";
import TextField from "@/components/common/TextField";
import { useFocusOrder } from "@/hooks/useFocusOrder";
import { useFormatters } from "@/hooks/useFormatters";
import { bindField } from "@/utils/bindField";
import { parseFee } from "@/utils/feeParser";

/** The duration and fee of the job form. */
export default function JobTermsFields({ formik }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const getFocusProps = useFocusOrder();

  /** Rewrites the fee in the standard format, which shows how its separators were read. */
  function handleFeeBlur() {
    const feeKurus = parseFee(formik.values.fee);
    formik.setFieldTouched("fee");
    if (feeKurus !== null) formik.setFieldValue("fee", formatAmount(feeKurus));
  }

  return (
    <FieldRow>
      <TextField
        {...bindField(formik, "duration")}
        {...getFocusProps("duration", "fee")}
        label={t("jobs.form.duration")}
        suffix={t("jobs.form.minutesUnit")}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        {...bindField(formik, "fee")}
        {...getFocusProps("fee")}
        label={t("jobs.form.fee")}
        suffix="₺"
        inputMode="decimal"
        onBlur={handleFeeBlur}
      />
    </FieldRow>
  );
}
