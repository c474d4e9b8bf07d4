import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ButtonRow from "@/components/common/ButtonRow";
import IconButton from "@/components/common/IconButton";
import PillButton from "@/components/common/PillButton";
import UserRow from "@/components/common/UserRow";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { useOpenThread } from "@/hooks/useOpenThread";
import { useSystemActions } from "@/hooks/useSystemActions";
import { getCounterpart } from "@/utils/assignments";
import { isDeletedUser } from "@/utils/userFormatters";

/**
 * The other party to the assignment, with buttons to call and to message them. In a narrow window
 * the buttons are under the name, which would otherwise break inside its words.
 */
export default function CounterpartRow({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { dialNumber } = useSystemActions();
  const { openThread, isOpening } = useOpenThread();
  const counterpart = getCounterpart(job);
  const phone = job.assignment.counterpartPhone;

  if (isDeletedUser(counterpart)) return <UserRow user={counterpart} />;

  const openProfile = () => navigation.navigate("UserProfile", { userId: counterpart.id });
  const contactActions = [
    phone && {
      icon: "call-outline",
      label: t("handover.contact.callNumber", { phone }),
      shortLabel: t("handover.contact.call"),
      onPress: () => dialNumber(phone),
    },
    {
      icon: "chatbubble-outline",
      label: t("handover.contact.message"),
      shortLabel: t("handover.contact.message"),
      isLoading: isOpening,
      onPress: () => openThread({ userId: counterpart.id, jobId: job.id }),
    },
  ].filter(Boolean);

  if (!isNarrowWindow) {
    const iconButtons = contactActions.map(({ shortLabel, ...buttonProps }) => (
      <IconButton key={shortLabel} variant="filled" {...buttonProps} />
    ));
    return <UserRow user={counterpart} onPress={openProfile} action={iconButtons} />;
  }
  return (
    <View className="pb-3.5">
      <UserRow user={counterpart} onPress={openProfile} />
      <ButtonRow>
        {contactActions.map(({ label, shortLabel, ...buttonProps }) => (
          <PillButton
            key={shortLabel}
            variant="secondary"
            size="small"
            label={shortLabel}
            aria-label={label}
            className="grow"
            {...buttonProps}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
