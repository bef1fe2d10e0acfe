/** Days are `YYYY-MM-DD`. */
export interface DayInputProps {
  label: string;
  value: string;
  earliest: string;
  onChange: (day: string) => void;
}
