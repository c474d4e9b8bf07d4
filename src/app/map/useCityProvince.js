import { useSelector } from "react-redux";

import { useProvinces } from "@/hooks/useProvinces";
import { selectCurrentUser } from "@/store/sessionSlice";

/** Returns the province of `city`, by default the user's home city, once provinces have loaded. */
export function useCityProvince(city) {
  const { provinces } = useProvinces();
  const homeCity = useSelector(selectCurrentUser)?.homeCity;

  return provinces.find(({ name }) => name === (city || homeCity));
}
