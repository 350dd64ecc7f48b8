import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/create-app';
import { createNativePorts } from './src/platform/native/ports';

// babel.config.js writes the address in, and refuses a release build without an HTTPS one.
const serverUrl = process.env.DAYKEEL_SERVER_URL.replace(/\/+$/, '');
const { Root } = createApp(createNativePorts(serverUrl));

AppRegistry.registerComponent(name, () => Root);
