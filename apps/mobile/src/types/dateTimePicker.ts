import type { Day } from '@quiltday/core/calendar/day';

export interface DateTimePickerProps {
  title: string;
  /** Selects the format of the values: `YYYY-MM-DD` for 'date' and `HH:mm` for 'time'. */
  mode: 'date' | 'time';
  value: string;
  minDate?: Day;
  maxDate?: Day;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
