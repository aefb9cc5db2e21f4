import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/shared/Button';
import { Row } from '@/components/shared/Layout';
import { countMissingTrucks, type TruckRequest } from '@/domain/requests';

import { AssignSheet } from './components/AssignSheet';
import { DeclineSheet } from './components/DeclineSheet';

const SHEETS = { assign: AssignSheet, decline: DeclineSheet };

/**
 * Returns a dispatcher's buttons for a request, and the sheet that they open. The screen renders
 * the sheet, so that it stays open when a list recycles or drops the request's card.
 */
export function useAnswerActions() {
  const { t } = useTranslation();
  const [action, setAction] = useState<{ name: keyof typeof SHEETS; request: TruckRequest }>();

  function renderButtons(request: TruckRequest, size: ButtonProps['size']) {
    const missingCount = countMissingTrucks(request);
    if (missingCount === 0) return null;
    const answer = request.fleets[0]?.answer;
    return (
      <Row fill={size === 'regular'} align="stretch">
        {answer === 'pending' && (
          <Button
            size={size}
            variant="secondary"
            label={t('dispatch.decline.action')}
            onPress={() => setAction({ name: 'decline', request })}
          />
        )}
        <Button
          fill
          size={size}
          variant={answer === 'declined' ? 'tinted' : 'primary'}
          label={
            answer === 'accepted'
              ? t('dispatch.assign.more', { count: missingCount })
              : t('dispatch.assign.accept')
          }
          onPress={() => setAction({ name: 'assign', request })}
        />
      </Row>
    );
  }

  const Sheet = action && SHEETS[action.name];
  const sheet = Sheet && <Sheet request={action.request} onClose={() => setAction(undefined)} />;
  return { renderButtons, sheet };
}
