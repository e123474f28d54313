import { AskScreen } from './AskScreen';
import { AskVenueScreen } from './AskVenueScreen';
import { DiningCardScreen } from './DiningCardScreen';

export const routes = [
  { name: 'AskVenue', component: AskVenueScreen },
  { name: 'DiningCard', component: DiningCardScreen, options: { animation: 'slide_from_bottom' } },
];

export const tab = AskScreen;
