import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {InteractionManager, Platform} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../App';
import {createPhoneServices} from '../../src/services/createPhoneServices';
import {createBrowserServices} from './createBrowserServices';
import {prepareBarcodeDecoder} from './prepareBarcodeDecoder';

const FRAME_DURATION_MS = 16;

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  void prepareBarcodeDecoder();
  // On a phone this is the default. Without it, hidden tabs still take keyboard focus.
  enableScreens();
  // With a deadline, lists render further rows on a timer, as on a phone. Otherwise they wait
  // for an idle callback, which Chromium can withhold indefinitely.
  InteractionManager.setDeadline(FRAME_DURATION_MS);
}

const services = isBrowser ? createBrowserServices() : createPhoneServices();
registerRootComponent(() => createElement(App, {services}));
