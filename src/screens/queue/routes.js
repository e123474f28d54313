import { QueueScreen } from './QueueScreen';

export const routes = [{ name: 'Queue', component: QueueScreen }];
