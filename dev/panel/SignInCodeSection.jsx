import AppText from "@/components/common/AppText";

import { useGetLastSignInCodeQuery } from "./developmentApi";
import PanelSection from "./PanelSection";

export default function SignInCodeSection() {
  const { currentData: mail } = useGetLastSignInCodeQuery();

  return (
    <PanelSection title="Last sign-in code">
      {mail ? (
        <AppText variant="display" selectable>
          {mail.code}
        </AppText>
      ) : null}
      <AppText variant="caption">{mail?.email ?? "No code has been requested."}</AppText>
    </PanelSection>
  );
}
