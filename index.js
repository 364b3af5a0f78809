import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { nativeServices } from './src/native/nativeServices';
import { OverlayPanel } from './src/overlay/OverlayPanel';
import { createStores } from './src/stores/createStores';

const stores = createStores(nativeServices);
stores.app.startApp();

AppRegistry.registerComponent('Quickslot', () => () => <App stores={stores} />);
AppRegistry.registerComponent('OverlayPanel', () => placement => (
  <OverlayPanel stores={stores} {...placement} />
));
