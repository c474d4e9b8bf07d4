import { JOB_TYPES } from "@/generated/enums";
import { JOB_TYPE_APPEARANCE } from "@/styles/jobAppearance";

const createNameOption = (name) => ({ value: name, label: name });

export function getCityOptions(provinces) {
  return provinces.map(({ name }) => createNameOption(name));
}

export function getDistrictOptions(provinces, city) {
  const districts = provinces.find(({ name }) => name === city)?.districts ?? [];
  return districts.map(createNameOption);
}

export function getJobTypeOptions(t) {
  return JOB_TYPES.map((type) => ({
    value: type,
    label: t(`common.jobTypes.${type}`),
    ...JOB_TYPE_APPEARANCE[type],
  }));
}
