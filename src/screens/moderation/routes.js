import { ModerationScreen } from './ModerationScreen';

export const routes = [{ name: 'ModerationQueue', component: ModerationScreen }];
