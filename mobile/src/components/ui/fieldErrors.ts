import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface FieldInError {
  frame: View;
  focus: (() => void) | undefined;
}

export const FieldErrors = createContext<Set<FieldInError> | undefined>(undefined);

/** Tells the screen, while `hasError`, where the view with the returned ref is. */
export function useReportError(
  hasError: boolean,
  input?: RefObject<{ focus: () => void } | null>,
): RefObject<View | null> {
  const fieldsInError = use(FieldErrors);
  const frame = useRef<View>(null);
  useEffect(() => {
    if (!hasError || !frame.current) return;
    const field = { frame: frame.current, focus: input && ((): void => input.current?.focus()) };
    fieldsInError?.add(field);
    return () => void fieldsInError?.delete(field);
  }, [hasError, fieldsInError, input]);
  return frame;
}

interface ErrorReveal {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  fieldsInError: Set<FieldInError>;
}

export function useRevealFirstError(refusals: number): ErrorReveal {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [fieldsInError] = useState(() => new Set<FieldInError>());

  useEffect(() => {
    const origin = content.current;
    if (refusals === 0 || !origin) return;
    const places = [...fieldsInError].map(
      (field) =>
        new Promise<FieldInError & { y: number }>((resolve) =>
          field.frame.measureLayout(origin, (_, y) => resolve({ ...field, y })),
        ),
    );
    void Promise.all(places).then((fields) => {
      const [first] = fields.sort((a, b) => a.y - b.y);
      if (!first) return;
      first.focus?.();
      scroller.current?.scrollTo({ y: Math.max(0, first.y - 16) });
    });
  }, [refusals, fieldsInError]);

  return { scroller, content, fieldsInError };
}
