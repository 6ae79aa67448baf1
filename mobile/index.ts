import { registerRootComponent } from 'expo';
import { App } from './App';
import { backgroundTask } from './src/helpers/backgroundTask';
import { checkInBackground } from './src/notices/checkInBackground';
import { runtime } from './src/runtime';

backgroundTask.define(() => runtime.store.dispatch(checkInBackground()));
registerRootComponent(App);
