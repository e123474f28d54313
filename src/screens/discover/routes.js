import { DiscoverScreen } from './DiscoverScreen';
import { FiltersScreen } from './FiltersScreen';
import { PlacePickerScreen } from './PlacePickerScreen';
import { SearchScreen } from './SearchScreen';
import { SuggestionsScreen } from './SuggestionsScreen';

export const routes = [
  { name: 'Search', component: SearchScreen, options: { animation: 'fade' } },
  {
    name: 'PlacePicker',
    component: PlacePickerScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Filters', component: FiltersScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'Suggestions', component: SuggestionsScreen },
];

export const tab = DiscoverScreen;
