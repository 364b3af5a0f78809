import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

let listeners: BackListener[] = [];

// Escape stands in for Android's Back, which react-native-web does not implement.
Object.assign(BackHandler, {
  addEventListener: (_eventName: string, listener: BackListener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter(other => other !== listener)) };
  },
});

window.addEventListener(
  'keyup',
  event => event.key === 'Escape' && listeners.some(listener => listener()),
);
