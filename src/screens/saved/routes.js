import { ListDetailScreen } from './ListDetailScreen';
import { ListMapScreen } from './ListMapScreen';
import { SavedScreen } from './SavedScreen';

export const routes = [
  { name: 'ListDetail', component: ListDetailScreen },
  { name: 'ListMap', component: ListMapScreen },
];

export const tab = SavedScreen;
