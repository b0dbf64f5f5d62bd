import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns `savedId`, or one new id for the life of the form, so that saving twice makes one record. */
export function useRecordId(savedId: string | undefined): string {
  const [newId] = useState(() => createUuid());
  return savedId ?? newId;
}
