import { useState } from 'react';

/**
 * Returns the first defined `value`. A form keeps its source this way when the source disappears:
 * the queue drops a sent submission, and an expired session clears the account's queries.
 */
export function useFirstValue(value) {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
