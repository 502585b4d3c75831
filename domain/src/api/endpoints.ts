import {authEndpoints} from './auth';
import {correctionEndpoints} from './corrections';
import {counterEndpoints} from './counter';
import {customerEndpoints} from './customers';
import {eventEndpoints} from './events';
import {exportEndpoints} from './exports';
import {importEndpoints} from './imports';
import {reportEndpoints} from './reports';
import {requestEndpoints} from './requests';
import {staffEndpoints} from './staff';
import {systemEndpoints} from './system';
import {updateEndpoints} from './updates';

/** Every API call, by area. */
export const endpoints = {
  auth: authEndpoints,
  corrections: correctionEndpoints,
  counter: counterEndpoints,
  customers: customerEndpoints,
  events: eventEndpoints,
  exports: exportEndpoints,
  imports: importEndpoints,
  reports: reportEndpoints,
  requests: requestEndpoints,
  staff: staffEndpoints,
  system: systemEndpoints,
  updates: updateEndpoints,
};
