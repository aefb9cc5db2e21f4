import type { Schemas } from '@/services/api/client';

export function createBroadcast(overrides = {}): Schemas['BroadcastOut'] {
  return {
    id: 'broadcast-1',
    projectId: 'project-1',
    projectName: 'Route 9 Widening',
    timeZone: 'America/Chicago',
    senderId: 'manager-1',
    senderName: 'Morgan Lee',
    text: 'Use the north gate',
    urgent: false,
    sentAt: '2026-03-11T15:00:00Z',
    readBy: [],
    recipientCount: 1,
    ...overrides,
  };
}

export function createNotification(overrides = {}): Schemas['NotificationOut'] {
  return {
    id: 'notification-1',
    title: 'Route 9 Widening',
    body: 'Use the north gate',
    urgent: false,
    subjectType: 'broadcast',
    subjectId: 'broadcast-1',
    createdAt: '2026-03-11T15:00:00Z',
    ...overrides,
  };
}
