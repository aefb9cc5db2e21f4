import type { Schemas } from '@/services/api/client';
import type { MapCircle } from '@/services/map/types';
import { SITE_APPEARANCES } from '@/theme/appearances';
import { tones } from '@/theme/theme';

export function createSiteCircle(site: Omit<Schemas['SiteOut'], 'projectId'>): MapCircle {
  const { id, lat, lng, radiusM, name, type } = site;
  const { color } = tones[SITE_APPEARANCES[type].tone];
  return { id, lat, lng, radiusM, color, label: name || undefined };
}
