import { useState } from "react";

import useServices from "./useServices";

/** Returns existingId, or one new ID per editor, so that a double tap on Save stores one record. */
export default function useRecordId(existingId) {
  const { random } = useServices();
  const [recordId] = useState(() => existingId ?? random.createId());
  return recordId;
}
