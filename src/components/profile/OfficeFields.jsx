import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import SectionHeader from "@/components/common/SectionHeader";
import TextField from "@/components/common/TextField";
import { PROFILE_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useFocusOrder } from "@/hooks/useFocusOrder";
import { bindField } from "@/utils/bindField";

/** The optional profile fields for the authorisation certificate and for being paid. */
export default function OfficeFields({ formik }) {
  const { t } = useTranslation();
  const getFocusProps = useFocusOrder();

  return (
    <>
      <SectionHeader title={t("profile.form.officeTitle")} className="mt-3" />
      <AppText variant="caption" className="-mt-3">
        {t("profile.form.officeHint")}
      </AppText>
      <TextField
        label={t("profile.fields.officeAddress")}
        isOptional
        multiline
        maxLength={PROFILE_INPUT_LIMITS.officeAddress.maxLength}
        autoComplete="street-address"
        {...bindField(formik, "officeAddress")}
      />
      <TextField
        label={t("profile.fields.taxOffice")}
        isOptional
        autoCapitalize="words"
        {...getFocusProps("taxOffice", "taxNumber")}
        {...bindField(formik, "taxOffice")}
      />
      <TextField
        label={t("profile.fields.taxNumber")}
        isOptional
        inputMode="numeric"
        {...getFocusProps("taxNumber")}
        {...bindField(formik, "taxNumber")}
      />

      <SectionHeader title={t("profile.form.paymentTitle")} className="mt-3" />
      <TextField
        label={t("profile.fields.iban")}
        isOptional
        hint={t("profile.form.ibanHint")}
        placeholder="TR00 0000 0000 …"
        autoCapitalize="characters"
        autoCorrect={false}
        {...bindField(formik, "iban")}
      />
    </>
  );
}
