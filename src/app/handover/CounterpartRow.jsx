import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSystemActions } from "@/hooks/useSystemActions";
import IconButton from "@/components/common/IconButton";
import UserRow from "@/components/common/UserRow";
import { useOpenThread } from "@/hooks/useOpenThread";
import { getCounterpart } from "@/utils/assignments";
import { isDeletedUser } from "@/utils/userFormatters";

/** The other party to the assignment, with buttons to call and to message them. */
export default function CounterpartRow({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialNumber } = useSystemActions();
  const { openThread, isOpening } = useOpenThread();
  const counterpart = getCounterpart(job);
  const phone = job.assignment.counterpartPhone;

  if (isDeletedUser(counterpart)) return <UserRow user={counterpart} />;
  return (
    <UserRow
      user={counterpart}
      onPress={() => navigation.navigate("UserProfile", { userId: counterpart.id })}
      action={
        <>
          {phone ? (
            <IconButton
              variant="filled"
              icon="call-outline"
              label={t("handover.contact.call", { phone })}
              onPress={() => dialNumber(phone)}
            />
          ) : null}
          <IconButton
            variant="filled"
            icon="chatbubble-outline"
            label={t("handover.contact.message")}
            isLoading={isOpening}
            onPress={() => openThread({ userId: counterpart.id, jobId: job.id })}
          />
        </>
      }
    />
  );
}
