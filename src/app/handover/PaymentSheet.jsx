import { useNavigation } from "@react-navigation/native";
import { friendlyFormatIBAN } from "ibantools";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useSystemActions } from "@/hooks/useSystemActions";
import AppText from "@/components/common/AppText";
import ButtonRow from "@/components/common/ButtonRow";
import IconButton from "@/components/common/IconButton";
import ListRow from "@/components/common/ListRow";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import FeeBreakdown from "@/components/handover/FeeBreakdown";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useUpdatePaymentMutation } from "@/store/feesApi";
import { selectCurrentUser } from "@/store/sessionSlice";
import { getPaymentStatus } from "@/utils/fees";

function IbanRow({ iban }) {
  const { t } = useTranslation();
  const { copyText } = useSystemActions();

  return (
    <ListRow
      title={friendlyFormatIBAN(iban)}
      subtitle={t("handover.payment.iban")}
      action={
        <IconButton
          variant="filled"
          icon="copy-outline"
          label={t("handover.payment.copyIban")}
          onPress={() => copyText(iban, t("handover.payment.ibanCopied"))}
        />
      }
      className="-my-2"
    />
  );
}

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

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t("handover.payment.title")}
      subtitle={`${formatUserName(fee.counterpart)} · ${fee.job.title}`}
    >
      <FeeBreakdown fee={fee} />
      {fee.iban ? <IbanRow iban={fee.iban} /> : null}
      <MissingIbanNotice fee={fee} onEditProfile={() => navigation.navigate("ProfileEdit")} />
      <ButtonRow>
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
      </ButtonRow>
      <AppText variant="caption" className="text-center">
        {t("handover.payment.disclaimer")}
      </AppText>
    </Sheet>
  );
}
