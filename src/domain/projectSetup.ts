import type { Schemas } from '@/services/api/client';

import { SITE_TYPES } from './projects';

/** Returns the setup steps that a project lacks and that can be taken now, in order. */
export function listNextSteps({ project, setup }: Schemas['DashboardOut']) {
  const hasBothSiteTypes = SITE_TYPES.every((type) =>
    project.sites.some((site) => site.type === type),
  );
  return [
    !hasBothSiteTypes && ('addSite' as const),
    !setup.hasInvitedFleet && ('inviteFleet' as const),
    setup.hasInvitedFleet && !setup.hasActiveFleet && ('awaitFleet' as const),
    setup.hasFleetWithoutRate && ('setRate' as const),
    hasBothSiteTypes && setup.hasActiveFleet && !setup.hasRequest && ('requestTrucks' as const),
  ].filter((step) => step !== false);
}
