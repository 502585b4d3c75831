import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {Platform} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../App';
import {createPhoneServices} from '../../src/services/createPhoneServices';
import {createBrowserServices} from './createBrowserServices';
import {prepareBarcodeDecoder} from './prepareBarcodeDecoder';

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  void prepareBarcodeDecoder();
  // On a phone this is the default. Without it, hidden tabs still take keyboard focus.
  enableScreens();
}

const services = isBrowser ? createBrowserServices() : createPhoneServices();
registerRootComponent(() => createElement(App, {services}));
