import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import FieldFrame from "@/components/common/FieldFrame";
import Icon from "@/components/common/Icon";

/** Shows the chosen `valueLabel`, or `placeholder`, of a control that opens a picker. */
export default function PickerFrame({
  valueLabel,
  placeholder,
  icon,
  iconColor,
  trailingIcon,
  ...frameProps
}) {
  const { t } = useTranslation();

  return (
    <FieldFrame {...frameProps}>
      {icon ? <Icon name={icon} size={18} color={iconColor} /> : null}
      <AppText color={valueLabel ? "foreground" : "foregroundMuted"} className="flex-1 py-2">
        {valueLabel || placeholder || t("common.select")}
      </AppText>
      <Icon name={trailingIcon} size={18} />
    </FieldFrame>
  );
}
