import { auth } from './auth';
import { common } from './common';
import { dispatch } from './dispatch';
import { driver } from './driver';
import { fleets } from './fleets';
import { invoices } from './invoices';
import { map } from './map';
import { messages } from './messages';
import { projects } from './projects';
import { reports } from './reports';
import { settings } from './settings';
import { tickets } from './tickets';

export const en = {
  common,
  auth,
  settings,
  projects,
  fleets,
  dispatch,
  map,
  tickets,
  driver,
  invoices,
  reports,
  messages,
  // Keyed by the API's error codes.
  errors: {
    ...common.errors,
    ...auth.errors,
    ...settings.errors,
    ...projects.errors,
    ...fleets.errors,
    ...dispatch.errors,
    ...tickets.errors,
    ...driver.errors,
    ...invoices.errors,
  },
};
