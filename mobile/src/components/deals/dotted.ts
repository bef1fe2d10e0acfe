const noBreak = '\u00a0';

/** Joins facts with dots. No line starts with a dot or breaks the last fact, which is a time. */
export function dotted(facts: string[]): string {
  return facts
    .map((fact, index) => (index === facts.length - 1 ? fact.replaceAll(' ', noBreak) : fact))
    .join(`${noBreak}· `);
}
