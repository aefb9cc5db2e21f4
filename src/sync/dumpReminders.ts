import { findUnconfirmedDumpVisit } from '@/domain/arrivals';
import type { Situation } from '@/domain/ticketOperations';
import { findAssignment, findOpenTicket, getSiteName } from '@/domain/workQueries';
import { getFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { LocalNotification, PushService } from '@/services/push/types';
import { getSituation, type DriverStore } from '@/store/driver';

/** Returns the reminder for a truck that has left a dump site with its ticket still open. */
export function getDumpReminder({ work, visits }: Situation): LocalNotification | null {
  const ticket = findOpenTicket(work);
  const assignment = findAssignment(work, ticket?.assignmentId);
  const visit = ticket && findUnconfirmedDumpVisit(visits, Date.parse(ticket.loadedAt));
  if (!visit || !assignment) return null;
  const time = getFormatter(i18n.language).formatTime(visit.lastInside.at, ticket.timeZone);
  return {
    id: `dump-reminder-${ticket.id}`,
    title: i18n.t('driver.dump.reminderTitle', { site: getSiteName(assignment, visit.siteId) }),
    body: i18n.t('driver.dump.reminderMessage', { time }),
    urgent: true,
    subject: { type: 'assignment', id: assignment.id },
  };
}

/** Shows each ticket's reminder as a notification, which also reaches a locked phone. */
export function startDumpReminders(store: DriverStore, push: PushService): void {
  let shownId: string | undefined;
  store.subscribe((state, previous) => {
    if (state.presence === previous.presence || !state.work.shift) return;
    const reminder = getDumpReminder(getSituation(state, Date.now()));
    if (!reminder || reminder.id === shownId) return;
    shownId = reminder.id;
    // Driver home shows the same reminder.
    push.showNotification(reminder).catch(() => {});
  });
}
