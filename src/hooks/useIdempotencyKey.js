import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Returns one key per mount, so that every retry of a form's submission is the same request. */
export function useIdempotencyKey() {
  const { createUuid } = useServices();
  const [idempotencyKey] = useState(() => createUuid());
  return idempotencyKey;
}
