import { AddExperienceScreen } from './AddExperienceScreen';
import { AddVenueScreen } from './AddVenueScreen';
import { ChooseVenueScreen } from './ChooseVenueScreen';
import { SuggestCorrectionScreen } from './SuggestCorrectionScreen';
import { VenueFormScreen } from './VenueFormScreen';

const options = { animation: 'slide_from_bottom' };

export const routes = [
  { name: 'AddExperience', component: AddExperienceScreen, options },
  { name: 'ChooseVenue', component: ChooseVenueScreen, options },
  { name: 'AddVenue', component: AddVenueScreen, options },
  { name: 'VenueForm', component: VenueFormScreen },
  { name: 'SuggestCorrection', component: SuggestCorrectionScreen, options },
];
