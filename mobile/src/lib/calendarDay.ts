import dayjs from 'dayjs';

/** The day as the device's own calendar has it, `YYYY-MM-DD`. `toISOString` would give UTC's. */
export function calendarDay(moment: Date = new Date()): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

export function tomorrow(): string {
  return calendarDay(dayjs().add(1, 'day').toDate());
}

/** When that day starts on this device. `new Date(day)` would give its start in UTC. */
export function startOfDay(day: string): Date {
  return dayjs(day).toDate();
}
