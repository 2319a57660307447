import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/device/deviceServices';
import { createRoot } from './src/screens/root/createRoot';

registerRootComponent(createRoot(createDeviceServices()));
