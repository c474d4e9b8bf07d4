import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import ResendCodeButton from "@/app/auth/ResendCodeButton";
import CodeInput from "@/components/auth/CodeInput";
import ActionFooter from "@/components/common/ActionFooter";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import FieldError from "@/components/common/FieldError";
import FormScreen from "@/components/common/FormScreen";
import PillButton from "@/components/common/PillButton";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { signIn } from "@/store/sessionThunks";
import { getErrorMessage } from "@/utils/errorMessages";
import { SIGN_IN_CODE_LENGTH } from "@/utils/signInInput";

export default function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runMutation, isRunning } = useMutationRunner();
  const [code, setCode] = useState("");
  const [codeError, setCodeError] = useState(null);

  function handleError(error) {
    if (error.code !== "invalid_code") return;
    setCode("");
    setCodeError(getErrorMessage(error, t));
  }

  function submitCode(submittedCode) {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
      setCodeError(t("auth.code.incomplete"));
      return;
    }
    runMutation(() => dispatch(signIn({ email, code: submittedCode })), {
      silentCodes: ["invalid_code"],
      onError: handleError,
    });
  }

  function handleCodeChange(nextCode) {
    setCode(nextCode);
    setCodeError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  return (
    <FormScreen
      appBar={
        <AppBar
          title={t("auth.code.barTitle")}
          offlineMessage={t("auth.offline")}
          onBack={navigation.goBack}
        />
      }
      footer={
        <ActionFooter>
          <PillButton
            label={t("auth.code.submit")}
            isLoading={isRunning}
            onPress={() => submitCode(code)}
          />
        </ActionFooter>
      }
    >
      <View className="pb-1 pt-3">
        <AppText variant="display" role="heading" aria-level={2}>
          {t("auth.code.title")}
        </AppText>
        <AppText color="foregroundMuted" className="mt-2">
          {t("auth.code.sentTo")}
        </AppText>
        <AppText weight="semibold">{email}</AppText>
      </View>
      <CodeInput
        label={t("auth.code.label")}
        value={code}
        onChange={handleCodeChange}
        isInvalid={Boolean(codeError)}
      />
      <FieldError message={codeError} />
      <AppText variant="caption">{t("auth.code.hint")}</AppText>
      <ResendCodeButton email={email} onResent={() => handleCodeChange("")} />
    </FormScreen>
  );
}
