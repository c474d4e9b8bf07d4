import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSafetyActions } from "@/app/safety/useSafetyActions";
import AppBar from "@/components/common/AppBar";
import IconButton from "@/components/common/IconButton";
import MenuSheet from "@/components/common/MenuSheet";
import ThreadTitle from "@/components/messages/ThreadTitle";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";

export default function ThreadAppBar({ thread: { counterpart, isReadOnly } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatUserName } = useFormatters();
  const menu = useDisclosure();
  const safety = useSafetyActions({ user: counterpart });

  const openProfile = () => navigation.navigate("UserProfile", { userId: counterpart.id });
  const profileItem = {
    label: t("messages.thread.viewProfile"),
    icon: "person-outline",
    onPress: openProfile,
  };

  return (
    <>
      <AppBar
        titleContent={<ThreadTitle user={counterpart} onPress={openProfile} />}
        onBack={navigation.goBack}
        actions={
          counterpart.deleted ? null : (
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common.actions.more")}
              onPress={menu.open}
            />
          )
        }
        offlineMessage={isReadOnly ? undefined : t("messages.thread.offline")}
      />
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={formatUserName(counterpart)}
        items={[profileItem, ...safety.menuItems]}
      />
      {safety.overlays}
    </>
  );
}
