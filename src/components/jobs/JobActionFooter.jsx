import ActionFooter from "@/components/common/ActionFooter";
import PillButton from "@/components/common/PillButton";
import { useAutoCompleteCountdown } from "@/hooks/useAutoCompleteCountdown";

/** The `buttons` of Job Detail, under the countdown to `autoCompleteAt` if there is one. */
export default function JobActionFooter({ buttons, autoCompleteAt }) {
  const countdown = useAutoCompleteCountdown(autoCompleteAt);
  const hasPrimaryButton = buttons.some(({ variant }) => variant === "primary");
  const otherClassName = hasPrimaryButton ? "grow" : "min-w-[48%] grow";

  return (
    <ActionFooter caption={countdown}>
      {buttons.map(({ name, ...buttonProps }) => (
        <PillButton
          key={name}
          {...buttonProps}
          className={buttonProps.variant === "primary" ? "grow-[4]" : otherClassName}
        />
      ))}
    </ActionFooter>
  );
}
