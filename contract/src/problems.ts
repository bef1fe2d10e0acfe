import type { z } from 'zod';
import { text, type Text, type TextKey, type TextParams } from './texts';

// zod carries a problem as a string, so a text travels through it as marked JSON.
const mark = 'text:';

/** The `error` of a zod check. */
export function problem(key: TextKey, params?: TextParams): string {
  return mark + JSON.stringify(text(key, params));
}

/** The text behind a zod issue's message. A check without its own gets the general one. */
export function textOfProblem(message: string): Text {
  return message.startsWith(mark)
    ? (JSON.parse(message.slice(mark.length)) as Text)
    : text('fields.invalid');
}

export type FieldProblems = Record<string, Text>;

/** The first problem of each field, by its dotted path. */
export function fieldProblems(issues: readonly z.core.$ZodIssue[]): FieldProblems {
  const problems = new Map<string, Text>();
  for (const { path, message } of issues) {
    const field = path.join('.');
    if (!problems.has(field)) problems.set(field, textOfProblem(message));
  }
  return Object.fromEntries(problems);
}
