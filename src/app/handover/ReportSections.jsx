import CompletionReportCard from "@/app/handover/CompletionReportCard";
import PaymentCard from "@/app/handover/PaymentCard";

/** The report and the payment of `job.assignment`, which outlive the end of that assignment. */
export default function ReportSections({ job }) {
  if (!job.assignment?.report) return null;

  return (
    <>
      <CompletionReportCard job={job} />
      <PaymentCard job={job} />
    </>
  );
}
