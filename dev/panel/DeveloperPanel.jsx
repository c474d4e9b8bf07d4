import { useState } from "react";

import AppText from "@/components/common/AppText";
import SegmentedControl from "@/components/common/SegmentedControl";
import Sheet from "@/components/common/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import { useDisclosure } from "@/hooks/useDisclosure";

import BillingSection from "./BillingSection";
import DemoUsersSection from "./DemoUsersSection";
import LocationSection from "./LocationSection";
import NotificationsSection from "./NotificationsSection";
import PanelHandle from "./PanelHandle";
import SignInCodeSection from "./SignInCodeSection";

const PAGE_OPTIONS = [
  { value: "signIn", label: "Sign-in" },
  { value: "fakes", label: "Fakes" },
];

export default function DeveloperPanel() {
  const { config } = useServices();
  const sheet = useDisclosure();
  const [page, setPage] = useState("signIn");

  return (
    <>
      <PanelHandle onPress={sheet.open} />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title="Developer panel"
        isFullHeight
        header={
          <SegmentedControl label="Page" options={PAGE_OPTIONS} value={page} onChange={setPage} />
        }
      >
        {page === "signIn" ? (
          <>
            <SignInCodeSection />
            <DemoUsersSection onSignedIn={sheet.close} />
          </>
        ) : (
          <>
            <BillingSection />
            <LocationSection />
            <NotificationsSection onPushOpened={sheet.close} />
          </>
        )}
        <AppText variant="caption">{`Server: ${config.apiUrl}`}</AppText>
      </Sheet>
    </>
  );
}
