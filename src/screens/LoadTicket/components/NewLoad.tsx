import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { findCurrentVisit } from '@/domain/geofence';
import { createDraft, getLoadArrival, type TicketDraft } from '@/domain/ticketOperations';
import type { DriverAssignment } from '@/domain/work';
import { getSiteName } from '@/domain/workQueries';
import { useDriver, useSituation } from '@/hooks/useDriver';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { joinDetails } from '@/i18n/formatter';
import { awaitWithTimeout } from '@/utils/awaitWithTimeout';

import { LoadForm } from './LoadForm';
import { PhotoButton } from './PhotoButton';

// A photo is resized after the camera closes. A ticket waits this long for it, and no longer.
const PHOTO_TIMEOUT_MS = 5000;

export function NewLoad({ assignment }: { assignment: DriverAssignment }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { driver, services } = useRuntime();
  const situation = useSituation();
  const storedDraft = useDriver((state) =>
    state.draft?.assignmentId === assignment.id ? state.draft : null,
  );
  const [blankDraft] = useState(() => createDraft(situation.work, assignment, services.createId()));
  const [editedDraft, setEditedDraft] = useState<TicketDraft | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const pendingPhotoName = useRef<Promise<string | null> | null>(null);
  const draft = editedDraft ?? storedDraft ?? blankDraft;

  const { siteId, arrivedAt } = getLoadArrival(situation, assignment);
  const arrival =
    findCurrentVisit(situation.visits, 'load') &&
    t('driver.load.arrivedAt', { time: formatTime(arrivedAt, assignment.project.timeZone) });

  function changeDraft(changes: Partial<TicketDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setEditedDraft(changedDraft);
    // The form keeps the values, and the submission reports a failing disk.
    driver.saveDraft(changedDraft).catch(() => {});
  }

  async function capturePhoto(): Promise<string | null> {
    const result = await driver.addPhoto(draft).catch(() => null);
    if (!result) toast.error(t('driver.load.cameraFailed'));
    else if (result.outcome === 'denied') toast.warning(t('driver.load.cameraDenied'));
    return result?.outcome === 'captured' ? result.photoName : null;
  }

  async function takePhoto(): Promise<void> {
    pendingPhotoName.current = capturePhoto();
    const photoName = await pendingPhotoName.current;
    pendingPhotoName.current = null;
    if (photoName) setEditedDraft((latestDraft) => ({ ...(latestDraft ?? draft), photoName }));
  }

  function resetDraft(): void {
    setIsConfirmingReset(false);
    setEditedDraft(null);
    driver.discardDraft().catch(() => toast.error(t('driver.saveFailed')));
  }

  async function submitLoad(): Promise<void> {
    // The stored draft disappears before the screen does.
    setEditedDraft(draft);
    const newPhotoName =
      pendingPhotoName.current &&
      (await awaitWithTimeout(pendingPhotoName.current, PHOTO_TIMEOUT_MS));
    await driver.submitLoad({ ...draft, photoName: newPhotoName ?? draft.photoName });
  }

  return (
    <>
      <LoadForm
        title={t('driver.load.title')}
        subtitle={joinDetails(getSiteName(assignment, siteId), arrival)}
        actions={
          storedDraft && (
            <IconButton
              icon={RotateCcw}
              label={t('driver.load.startOver')}
              onPress={() => setIsConfirmingReset(true)}
            />
          )
        }
        assignment={assignment}
        input={draft}
        repeatedQuantityText={blankDraft.quantityText}
        photoButton={
          <PhotoButton
            photoName={draft.photoName}
            onTake={() => void takePhoto()}
            onRemove={() => changeDraft({ photoName: null })}
          />
        }
        submitLabel={t('driver.load.submit')}
        onChange={changeDraft}
        onSubmit={submitLoad}
      />
      {isConfirmingReset && (
        <ConfirmSheet
          isDestructive
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('driver.load.startOver')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={resetDraft}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
