import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ActionFooter from "@/components/common/ActionFooter";
import AppText from "@/components/common/AppText";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import FeeBreakdown from "@/components/handover/FeeBreakdown";
import IbanCard from "@/components/handover/IbanCard";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useUpdatePaymentMutation } from "@/store/feesApi";
import { selectCurrentUser } from "@/store/sessionSlice";
import { getPaymentStatus } from "@/utils/fees";

/** Tells either party of an unpaid fee that the assignee's profile has no IBAN. */
function MissingIbanNotice({ fee, onEditProfile }) {
  const { t } = useTranslation();
  const ownIban = useSelector((state) => selectCurrentUser(state)?.iban);
  const isReceivable = fee.direction === "receivable";
  const assigneeIban = isReceivable ? ownIban : fee.iban;

  if (assigneeIban || getPaymentStatus(fee) !== "unpaid") return null;
  return (
    <NoticeBanner
      tone="info"
      message={t(`handover.payment.${fee.direction}.missingIban`)}
      actionLabel={t("handover.payment.addIban")}
      onAction={isReceivable ? onEditProfile : null}
    />
  );
}

/** Shows `fee` and sets or clears the user's own mark on it. Open while it is mounted. */
export default function PaymentSheet({ fee, onClose, onOpenJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatUserName } = useFormatters();
  const [updatePayment] = useUpdatePaymentMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const { assignmentId, direction } = fee;
  const isMarked = Boolean(direction === "payable" ? fee.paidAt : fee.receivedAt);

  function handleToggleMark() {
    runMutation(() => updatePayment({ jobId: fee.job.id, assignmentId, isSettled: !isMarked }), {
      successMessage: isMarked
        ? t("handover.payment.markRemoved")
        : t(`handover.payment.${direction}.marked`),
      onSuccess: onClose,
    });
  }

  const footer = (
    <ActionFooter>
      {onOpenJob ? (
        <PillButton
          variant="secondary"
          label={t("handover.payment.openJob")}
          onPress={onOpenJob}
          className="grow"
        />
      ) : null}
      <PillButton
        variant={isMarked ? "secondary" : "primary"}
        label={t(`handover.payment.${direction}.${isMarked ? "unmark" : "mark"}`)}
        isLoading={isRunning}
        onPress={handleToggleMark}
        className="grow-[2]"
      />
    </ActionFooter>
  );

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t("handover.payment.title")}
      subtitle={`${formatUserName(fee.counterpart)} · ${fee.job.title}`}
      footer={footer}
    >
      <FeeBreakdown fee={fee} />
      {fee.iban ? <IbanCard iban={fee.iban} /> : null}
      <MissingIbanNotice fee={fee} onEditProfile={() => navigation.navigate("ProfileEdit")} />
      <AppText variant="caption" className="text-center">
        {t("handover.payment.disclaimer")}
      </AppText>
    </Sheet>
  );
}
