import type { ErrorBody } from '@marketplace/contract/errors';
import type { TextKey } from '@marketplace/contract/texts';
import { currentLocale } from './i18n';

/** Why a call failed, with a message in the reader's language. */
export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly recordId: string | undefined;

  constructor(status: number, { code, message, fields = {}, recordId }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.recordId = recordId;
  }

  /** An error that the app words itself. */
  static of(key: TextKey, status = 0): ApiError {
    return new ApiError(status, { code: key, message: currentLocale().t(key) });
  }

  /** Whether the same call might succeed if it is made again. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}
