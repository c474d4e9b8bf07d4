import { useTranslation } from "react-i18next";

import VenueField from "@/app/map/VenueField";
import FieldRow from "@/components/common/FieldRow";
import NoticeBanner from "@/components/common/NoticeBanner";
import SelectField from "@/components/common/SelectField";
import { useProvinces } from "@/hooks/useProvinces";
import { bindField } from "@/utils/bindField";
import { getCityOptions, getDistrictOptions } from "@/utils/jobOptions";

/** The city, district and venue of the job form. */
export default function JobLocationFields({ formik }) {
  const { t } = useTranslation();
  const { provinces, error, retry } = useProvinces();
  const { city, venueName, venueId, venuePoint } = formik.values;
  const districtOptions = getDistrictOptions(provinces, city);
  const changeValues = (changes) => formik.setValues((values) => ({ ...values, ...changes }));

  return (
    <>
      {error && (
        <NoticeBanner
          message={t("jobs.citiesUnavailable")}
          actionLabel={t("common.actions.retry")}
          onAction={retry}
        />
      )}
      <FieldRow>
        <SelectField
          {...bindField(formik, "city")}
          label={t("jobs.form.city")}
          options={getCityOptions(provinces)}
          disabled={provinces.length === 0}
          onChange={(selectedCity) => changeValues({ city: selectedCity, district: "" })}
        />
        <SelectField
          {...bindField(formik, "district")}
          label={t("jobs.form.district")}
          options={districtOptions}
          disabled={districtOptions.length === 0}
        />
      </FieldRow>
      <VenueField
        {...bindField(formik, "venueName")}
        value={{ venueName, venueId, venuePoint }}
        city={city}
        onChange={changeValues}
      />
    </>
  );
}
