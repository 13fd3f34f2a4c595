import { createFieldClient, type FieldClient } from '@landslide/sync';
import { devicePorts } from './ports/device-ports';

export const client: FieldClient = createFieldClient(devicePorts);
