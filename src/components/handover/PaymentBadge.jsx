import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import { getPaymentStatus } from "@/utils/fees";

const STATUS_TONES = { unpaid: "warning", paid: "info", received: "success" };

export default function PaymentBadge({ fee }) {
  const { t } = useTranslation();
  const status = getPaymentStatus(fee);

  return <Badge label={t(`handover.payment.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
