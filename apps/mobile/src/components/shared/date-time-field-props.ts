/** The control alone; the caller draws its label and its error. */
export interface DateTimeFieldProps {
  label: string;
  value: Date;
  onChange: (date: Date) => void;
  invalid?: boolean;
  mode?: 'datetime' | 'date';
}
