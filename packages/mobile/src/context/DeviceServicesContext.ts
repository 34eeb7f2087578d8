// The device services that the entry point handed to <App>.

import { createRequiredContext } from './createRequiredContext';
import type { DeviceServices } from '../services/deviceServices';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServicesContext');
