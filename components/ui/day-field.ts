export interface DayFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChangeText: (day: string) => void;
  problem?: string;
  clearable?: boolean;
}
