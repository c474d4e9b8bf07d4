import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useProvinces } from "@/hooks/useProvinces";
import { sortByDistance } from "@/utils/geography";

/**
 * Asks the user to check `city` if another province's centre is nearer to `point`. The app has no
 * province boundaries, so the nearest centre is only a hint and never sets the city.
 */
export default function CityMismatchNotice({ point, city }) {
  const { t } = useTranslation();
  const { provinces } = useProvinces();
  const nearestCity = useMemo(() => sortByDistance(provinces, point)[0]?.name, [point, provinces]);

  if (!nearestCity || nearestCity === city) return null;
  return (
    <NoticeBanner message={t("map.field.cityMismatch", { nearestCity, city })} className="mb-3" />
  );
}
