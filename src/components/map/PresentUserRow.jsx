import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/common/Badge";
import Icon from "@/components/common/Icon";
import IconButton from "@/components/common/IconButton";
import PillButton from "@/components/common/PillButton";
import UserRow from "@/components/common/UserRow";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

function ContactButton({ user, isLocked, ...buttonProps }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const icon = isLocked ? "lock-closed" : "chatbubble";
  const name = formatUserName(user);
  const label = t(isLocked ? "map.venue.contactLocked" : "map.venue.contactUser", { name });

  if (isNarrowWindow) {
    return (
      <View>
        <IconButton variant="primary" icon="chatbubble" label={label} {...buttonProps} />
        {isLocked ? (
          <View className="pointer-events-none absolute -right-1 -top-1 h-5 w-5 items-center justify-center rounded-full border border-outline-strong bg-surface">
            <Icon name={icon} size={12} />
          </View>
        ) : null}
      </View>
    );
  }
  return (
    <View className="max-w-[152px]">
      <PillButton
        size="small"
        icon={icon}
        label={t("map.venue.contact")}
        aria-label={label}
        {...buttonProps}
      />
    </View>
  );
}

function PresentUserRow({ presence, isOwn, isLocked, isContacting, onContact, onOpenProfile }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { user, expiresAt } = presence;
  const detail = t("map.venue.until", { time: formatTime(expiresAt) });

  if (isOwn) {
    const badge = <Badge label={t("map.venue.you")} tone="success" />;
    return <UserRow user={user} detail={detail} trailing={badge} />;
  }
  return (
    <UserRow
      user={user}
      detail={detail}
      onPress={() => onOpenProfile(user.id)}
      action={
        <ContactButton
          user={user}
          isLocked={isLocked}
          isLoading={isContacting}
          onPress={() => onContact(user.id)}
        />
      }
    />
  );
}

export default memo(PresentUserRow);
