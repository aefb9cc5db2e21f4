import type { Fix } from '@/domain/fixFilter';
import { partitionQueue } from '@/domain/operations';
import type { TicketDraft } from '@/domain/ticketOperations';
import type { CaptureResult } from '@/services/photos/types';
import { createDriverStore, INITIAL_DRIVER_STATE, type DriverState } from '@/store/driver';
import type { Session } from '@/store/session';

import type { Commands } from './commands';
import { createDriverAccount, type DriverAccount } from './driverAccount';
import type { NotificationInbox } from './notificationInbox';
import { createTrackingControl } from './trackingControl';
import {
  DEFAULT_ENGINE_OPTIONS,
  type Credentials,
  type EngineOptions,
  type EngineServices,
} from './types';

/**
 * The single owner of the driver's queue, its triggers and location tracking. It follows the
 * session, needs no mounted screen, and imports nothing from React or React Native.
 */
export function createDriverEngine(
  services: EngineServices,
  session: Session,
  inbox: Pick<NotificationInbox, 'deliverNotifications'>,
  overrides: Partial<EngineOptions> = {},
) {
  const options = { ...DEFAULT_ENGINE_OPTIONS, ...overrides };
  const { connectivity, realtime, location, photos } = services;
  /** The signed-in user's state. */
  const store = createDriverStore();
  // One account per user, so that signing in again never creates a second writer of its keys.
  const accounts = new Map<string, DriverAccount>();
  let activeAccount: DriverAccount | null = null;
  let isStopped = false;
  const tracking = createTrackingControl(location, () => activeAccount);

  function getDrivingUserId(): string | null {
    const { status, user } = session.store.getState();
    const canDrive = user?.role === 'driver' || user?.role === 'dispatcher';
    return status === 'signedIn' && canDrive ? user.id : null;
  }

  function createCredentials(userId: string): Credentials {
    const isSignedIn = () => getDrivingUserId() === userId;
    return {
      isSignedIn,
      getToken() {
        const { token, lateUpload } = session.store.getState();
        if (isStopped) return null;
        if (isSignedIn()) return token;
        return lateUpload?.userId === userId ? lateUpload.token : null;
      },
      onUnauthorized: session.handleUnauthorized,
      onLateUploadRefused: () => void session.clearLateUpload(),
      async deliverNotifications(notifications) {
        if (isSignedIn()) await inbox.deliverNotifications(notifications);
      },
    };
  }

  function handleAccountChange(userId: string, state: DriverState, previous: DriverState): void {
    if (isStopped) return;
    if (accounts.get(userId) === activeAccount) {
      store.setState(state);
      const hasShiftChanged = state.work.shift?.startedAt !== previous.work.shift?.startedAt;
      if (hasShiftChanged) void tracking.updateTracking();
    }
    const hasFinishedPass = previous.isSending && !state.isSending && !state.syncError;
    const isDrained = hasFinishedPass && partitionQueue(state.operations).waiting.length === 0;
    if (isDrained && session.store.getState().lateUpload?.userId === userId) {
      void session.clearLateUpload();
    }
  }

  function getAccount(userId: string): DriverAccount {
    const knownAccount = accounts.get(userId);
    if (knownAccount) return knownAccount;
    const account = createDriverAccount(services, options, userId, createCredentials(userId));
    account.store.subscribe((state, previous) => handleAccountChange(userId, state, previous));
    accounts.set(userId, account);
    return account;
  }

  function followSession(): void {
    const userId = getDrivingUserId();
    const account = userId ? getAccount(userId) : null;
    if (account !== activeAccount) {
      activeAccount?.cancelRetry();
      activeAccount = account;
      store.setState(account?.store.getState() ?? INITIAL_DRIVER_STATE);
      void tracking.updateTracking();
      void account?.runTask(account.drafts.recoverPhoto).catch(() => {});
    }
    void refresh();
  }

  /** Sends the queue now and refetches the work. It never rejects: see `syncError`. */
  async function refresh(): Promise<void> {
    const { lateUpload } = session.store.getState();
    await Promise.all([
      activeAccount?.refresh(),
      lateUpload && getAccount(lateUpload.userId).flush(),
    ]);
  }

  /** The location task. Everything is stored before any request is made. */
  async function handleFixes(fixes: Fix[]): Promise<void> {
    // The system may have launched the process for this task alone.
    await session.restoreSession();
    const account = activeAccount;
    if (!account) {
      // A session that could not be read may be readable at the next run.
      if (!session.store.getState().canResume) await tracking.updateTracking();
      return;
    }
    try {
      await account.runTask(async () => {
        for (const fix of fixes) await account.tracker.recordFix(fix);
        await account.tracker.endExpiredShift();
      });
    } finally {
      if (!account.store.getState().work.shift) await tracking.updateTracking();
      await account.flushIfDue();
    }
  }

  function runTask<Result>(task: (account: DriverAccount) => Promise<Result>): Promise<Result> {
    const account = activeAccount;
    if (!account) return Promise.reject(new Error('No driver is signed in.'));
    return account.runTask(() => task(account));
  }

  /** Returns a function that stores a command's operation, and then starts to send it. */
  function bindCommand<Args extends unknown[]>(
    select: (commands: Commands) => (...args: Args) => Promise<void>,
  ) {
    return (...args: Args) =>
      runTask(async (account) => {
        await select(account.commands)(...args);
        // The command is saved whether or not this is: the next fix finds the same change.
        await account.tracker.updateStatus().catch(() => {});
        void account.flush();
      });
  }

  const saveDraft = (draft: TicketDraft) => runTask(({ drafts }) => drafts.saveDraft(draft));

  /** Saves `draft` before the camera opens, because Android may end the app meanwhile. */
  async function addPhoto(draft: TicketDraft): Promise<CaptureResult> {
    await saveDraft(draft);
    const result = await photos.capturePhoto();
    if (result.outcome !== 'captured') return result;
    await runTask((account) => {
      // The driver may have typed on while the photo was resized.
      const storedDraft = account.store.getState().draft;
      const latestDraft = storedDraft?.ticketId === draft.ticketId ? storedDraft : draft;
      return account.drafts.saveDraft({ ...latestDraft, photoName: result.photoName });
    });
    return result;
  }

  location.setFixHandler(handleFixes);
  const subscriptions = [
    session.store.subscribe((state, previous) => {
      if (state.token !== previous.token || state.lateUpload !== previous.lateUpload)
        followSession();
    }),
    connectivity.onOnlineChange(() => void refresh()),
    connectivity.onForegroundChange((isInForeground) => {
      if (!isInForeground) return;
      if (activeAccount) void tracking.updateTracking();
      void refresh();
    }),
    realtime.onConnectionChange((isConnected) => void (isConnected && refresh())),
    realtime.onEvent('assignment:changed', refreshWhileDriving),
    realtime.onEvent('ticket:changed', refreshWhileDriving),
  ];
  followSession();

  /** A dispatcher at the desk receives these events for the whole fleet. */
  function refreshWhileDriving(): void {
    if (session.store.getState().isDriverMode || store.getState().work.shift) void refresh();
  }

  /** Ends every trigger and timer, as the end of the process does. Stored data is untouched. */
  function stop(): void {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    accounts.forEach((account) => account.cancelRetry());
  }

  return {
    store,
    ...tracking,
    refresh,
    stop,
    /** Resolves once the signed-in user's stored data is in `store`. */
    waitUntilLoaded: () => runTask(async () => {}),
    startShift: bindCommand((commands) => commands.startShift),
    endShift: bindCommand((commands) => commands.endShift),
    setStatus: bindCommand((commands) => commands.setStatus),
    submitLoad: bindCommand((commands) => commands.submitLoad),
    completeDump: bindCommand((commands) => commands.completeDump),
    reportNotDumped: bindCommand((commands) => commands.reportNotDumped),
    retryOperation: bindCommand((commands) => commands.retryOperation),
    correctLoad: bindCommand((commands) => commands.correctLoad),
    discardOperation: bindCommand((commands) => commands.discardOperation),
    saveDraft,
    addPhoto,
    discardDraft: () => runTask(({ drafts }) => drafts.discardDraft()),
  };
}

export type DriverEngine = ReturnType<typeof createDriverEngine>;
