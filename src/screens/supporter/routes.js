import { SupporterScreen } from './SupporterScreen';

export const routes = [
  { name: 'Supporter', component: SupporterScreen, options: { animation: 'slide_from_bottom' } },
];
