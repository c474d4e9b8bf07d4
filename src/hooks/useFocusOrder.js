import { useRef } from "react";

/**
 * Returns `getFocusProps(name, nextName)`. Its result registers a TextField as `name` and, with a
 * `nextName`, makes the return key move to that field.
 */
export function useFocusOrder() {
  const inputsRef = useRef({});

  return function getFocusProps(name, nextName) {
    function registerInput(input) {
      inputsRef.current[name] = input;
    }

    if (!nextName) return { ref: registerInput };
    return {
      ref: registerInput,
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => inputsRef.current[nextName].focus(),
    };
  };
}
