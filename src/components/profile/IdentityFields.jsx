import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import SelectField from "@/components/common/SelectField";
import SwitchRow from "@/components/common/SwitchRow";
import TextField from "@/components/common/TextField";
import { bindField } from "@/utils/bindField";

/** The profile fields that Profile Setup asks for. */
export default function IdentityFields({ formik, provinces }) {
  const { t } = useTranslation();
  const cityOptions = useMemo(
    () => provinces.map(({ name }) => ({ value: name, label: name })),
    [provinces],
  );
  const { barCity, homeCity, isSecondBar } = formik.values;
  const hasSecondBar = provinces.find(({ name }) => name === barCity)?.hasSecondBar;

  function handleBarCityChange(city) {
    formik.setValues({
      ...formik.values,
      barCity: city,
      isSecondBar: false,
      homeCity: homeCity || city,
    });
  }

  return (
    <>
      <TextField
        label={t("profile.fields.fullName")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...bindField(formik, "fullName")}
      />
      <SelectField
        label={t("profile.fields.barCity")}
        options={cityOptions}
        {...bindField(formik, "barCity")}
        onChange={handleBarCityChange}
      />
      {hasSecondBar ? (
        <SwitchRow
          title={t("profile.fields.isSecondBar")}
          subtitle={t("profile.form.secondBarHint", { city: barCity })}
          value={isSecondBar}
          onChange={(value) => formik.setFieldValue("isSecondBar", value)}
          className="-my-2"
        />
      ) : null}
      <TextField
        label={t("profile.fields.barRegistryNo")}
        inputMode="numeric"
        {...bindField(formik, "barRegistryNo")}
      />
      <SelectField
        label={t("profile.fields.homeCity")}
        options={cityOptions}
        {...bindField(formik, "homeCity")}
      />
      <TextField
        label={t("profile.fields.phone")}
        isOptional
        hint={t("profile.form.phoneHint")}
        placeholder="05xx xxx xx xx"
        inputMode="tel"
        autoComplete="tel"
        {...bindField(formik, "phone")}
      />
    </>
  );
}
