import type { Slot } from '../calendar/diaryTime';
import type { Dose } from '../medications/doses';
import { formatTime } from '../text/formatDate';
import type { NotificationRequest } from './notificationRequest';

type Content = Pick<NotificationRequest, 'title' | 'body'>;

export const RENEWAL_NOTICE_CONTENT: Content = {
  title: 'Open Quiltday to keep your reminders',
  body: 'Your phone can only plan so far ahead. Opening the app sets up the next ones.',
};

export const SAVE_FAILURE_CONTENT: Content = {
  title: 'That dose was not saved',
  body: 'Please open Quiltday and record it there.',
};

export const CHECK_IN_CONTENT: Record<Slot, Content> = {
  morning: { title: 'Morning check-in', body: 'How are you this morning? One tap is enough.' },
  evening: { title: 'Evening check-in', body: 'How was today? One tap is enough.' },
};

/** `medicationName` is null when names are hidden. The dose text then tells simultaneous reminders apart. */
export function getDoseContent(medicationName: string | null, { dose, time }: Dose): Content {
  return {
    title: `Time for ${medicationName ?? 'your medication'}`,
    body: dose === '' ? `Due at ${formatTime(time)}` : `${dose}, due at ${formatTime(time)}`,
  };
}
