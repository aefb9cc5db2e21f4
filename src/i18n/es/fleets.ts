import type { fleets as english } from '../en/fleets';

export const fleets: typeof english = {
  errors: {},
};
