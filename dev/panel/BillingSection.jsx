import { useState } from "react";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import PillButton from "@/components/common/PillButton";
import SwitchRow from "@/components/common/SwitchRow";
import { useServices } from "@/contexts/ServicesContext";
import { showSuccessToast } from "@/utils/toasts";

import PanelSection from "./PanelSection";

const OUTCOME_LABELS = {
  purchased: "Succeed",
  pending: "Await approval",
  cancelled: "Cancel",
  failed: "Fail",
  unavailable: "Unavailable",
};

export default function BillingSection() {
  const { storeClient } = useServices();
  const [settings, setSettings] = useState(storeClient.getSettings);

  function updateSettings(changes) {
    storeClient.updateSettings(changes);
    setSettings(storeClient.getSettings());
  }

  async function handleClearReceipts() {
    await storeClient.clearReceipts();
    showSuccessToast("The fake store account has no purchases.");
  }

  return (
    <PanelSection title="Billing">
      <ChipRow isWrapping role="radiogroup" aria-label="Store outcome">
        {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
          <Chip
            key={outcome}
            role="radio"
            label={label}
            isSelected={outcome === settings.outcome}
            onPress={() => updateSettings({ outcome })}
          />
        ))}
      </ChipRow>
      <SwitchRow
        title="Slow store"
        value={settings.isSlow}
        onChange={(isSlow) => updateSettings({ isSlow })}
      />
      <PillButton
        variant="secondary"
        size="small"
        label="Clear store receipts"
        onPress={handleClearReceipts}
      />
    </PanelSection>
  );
}
