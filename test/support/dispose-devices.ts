import { disposeDevices } from './test-device';

afterEach(disposeDevices);
