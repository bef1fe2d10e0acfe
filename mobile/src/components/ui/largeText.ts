import { useTextScale } from '../../lib/textScale';

/** Whether the reader's text is too large for two things to stand side by side on a phone. */
export function useLargeText(): boolean {
  return useTextScale() > 1.3;
}
