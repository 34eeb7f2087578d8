// Context for the DeviceServices that the entry point passes to <App>.

import { createRequiredContext } from './createRequiredContext';
import type { DeviceServices } from '../services/deviceServices';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServicesContext');
