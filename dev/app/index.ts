import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {Platform} from 'react-native';
import {App} from '../../App';
import {createPhoneServices} from '../../src/services/createPhoneServices';
import {createBrowserServices} from './createBrowserServices';
import {prepareBarcodeDecoder} from './prepareBarcodeDecoder';

const isBrowser = Platform.OS === 'web';
if (isBrowser) void prepareBarcodeDecoder();

const services = isBrowser ? createBrowserServices() : createPhoneServices();
registerRootComponent(() => createElement(App, {services}));
