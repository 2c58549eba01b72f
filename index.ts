import { registerRootComponent } from 'expo';
import { App } from './src/app/App';

const run = () => registerRootComponent(App);

// Libraries throw and catch as they load. While the bundle's own frame is on the stack, V8 parses all of the bundle
// again to write that stack trace, which is a fifth of the start. Phones must register at once.
if (process.env.EXPO_OS === 'web') queueMicrotask(run);
else run();
