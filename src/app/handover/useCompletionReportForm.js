import { useFormik } from "formik";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useServices } from "@/contexts/ServicesContext";
import { useFormatters } from "@/hooks/useFormatters";
import { reportDraftChanged, selectReportDraft } from "@/store/reportDraftsSlice";
import { createReportSchema, getReportFormValues } from "@/utils/completionReportForm";

/**
 * Returns the formik of the completion report, and saves every edit as the job's draft. The form
 * starts from that draft or, after "Not done", from the rejected report.
 */
export function useCompletionReportForm(job, onSubmit) {
  const { t } = useTranslation();
  const store = useStore();
  const { clock } = useServices();
  const { formatAmount, formatMoney } = useFormatters();
  const jobId = job.id;
  const [initialValues] = useState(
    () =>
      selectReportDraft(store.getState(), jobId) ??
      getReportFormValues(job.assignment.report, formatAmount),
  );

  const formik = useFormik({
    initialValues,
    validationSchema: createReportSchema({ t, clock, formatMoney }),
    onSubmit,
  });
  const { values, dirty } = formik;

  useEffect(() => {
    const hasDraft = selectReportDraft(store.getState(), jobId) !== undefined;
    if (dirty || hasDraft) store.dispatch(reportDraftChanged({ jobId, values }));
  }, [store, jobId, values, dirty]);

  return formik;
}
