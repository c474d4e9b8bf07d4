import { useTranslation } from "react-i18next";

import PaymentSheet from "@/app/handover/PaymentSheet";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import PaymentBadge from "@/components/handover/PaymentBadge";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { getJobFee, getPaymentStatus } from "@/utils/fees";

function getNextStep({ direction, paidAt, receivedAt, iban }) {
  if (receivedAt) return "none";
  if (direction === "receivable") return "markReceived";
  if (paidAt) return "awaitReceipt";
  return iban ? "copyIban" : "markPaid";
}

export default function PaymentCard({ job }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const sheet = useDisclosure();
  const fee = getJobFee(job);
  const amount =
    fee.expensesKurus > 0
      ? t("handover.payment.amountWithExpenses", {
          fee: formatMoney(fee.feeKurus),
          expenses: formatMoney(fee.expensesKurus),
        })
      : formatMoney(fee.feeKurus);
  const status = t(`handover.payment.statuses.${getPaymentStatus(fee)}`);

  return (
    <>
      <Card variant="list">
        <ListRow
          icon={isNarrowWindow ? undefined : "wallet-outline"}
          label={`${t("handover.payment.title")}, ${amount}, ${status}`}
          title={amount}
          subtitle={t(`handover.payment.nextSteps.${getNextStep(fee)}`)}
          trailing={<PaymentBadge fee={fee} />}
          onPress={sheet.open}
        />
      </Card>
      {sheet.isVisible ? <PaymentSheet fee={fee} onClose={sheet.close} /> : null}
    </>
  );
}
