import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Holds back navigation away from a form while `hasUnsavedChanges` is true. Spread `dialogProps`
 * on a DiscardDialog. After a save, `leaveScreen(navigate)` calls `navigate` without asking.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const isGuardBypassed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isGuardBypassed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function leaveScreen(navigate) {
    isGuardBypassed.current = true;
    navigate();
  }

  function handleDiscard() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return {
    leaveScreen,
    dialogProps: {
      isVisible: pendingAction !== null,
      onConfirm: handleDiscard,
      onClose: () => setPendingAction(null),
    },
  };
}
