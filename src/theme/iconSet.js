import createIconSet from '@expo/vector-icons/createIconSet';
import iconFont from '@mdi/font/fonts/materialdesignicons-webfont.ttf';

import glyphMap from '../../assets/icon-glyphs.json';

/** The Material Design Icons that the app names. `npm run generate:icons` writes the glyph map. */
export const IconSet = createIconSet(glyphMap, 'material-design-icons', iconFont);
