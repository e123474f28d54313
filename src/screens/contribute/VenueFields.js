import { useTranslation } from 'react-i18next';

import { CATEGORIES, DIETARY_TAGS, MEAL_TYPES } from '../../utils/venueOptions';

import { ChipField } from './ChipField';
import { CuisineField } from './CuisineField';
import { FormSection } from './FormSection';
import { FormTextField } from './FormTextField';
import { HoursField } from './HoursField';
import { LocationField } from './LocationField';

export function VenueFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormSection>
        <FormTextField
          control={control}
          name="name"
          label={t('contribute.venue.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <ChipField
          control={control}
          name="category"
          label={t('contribute.venue.category')}
          options={CATEGORIES}
          getLabel={(category) => t(`guidance.category.${category}`)}
        />
        <LocationField control={control} />
      </FormSection>
      <FormSection title={t('contribute.venue.foodSection')}>
        <CuisineField control={control} />
        <ChipField
          control={control}
          name="mealTypes"
          label={t('contribute.venue.meals')}
          options={MEAL_TYPES}
          getLabel={(meal) => t(`guidance.meal.${meal}`)}
        />
        <ChipField
          control={control}
          name="dietaryTags"
          label={t('contribute.venue.diets')}
          hint={t('contribute.venue.dietsHint')}
          options={DIETARY_TAGS}
          getLabel={(diet) => t(`guidance.diet.${diet}`)}
        />
      </FormSection>
      <FormSection title={t('contribute.venue.visitSection')}>
        <FormTextField
          control={control}
          name="address"
          label={t('contribute.venue.address')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <HoursField control={control} />
        <FormTextField
          control={control}
          name="phone"
          label={t('contribute.venue.phone')}
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="website"
          label={t('contribute.venue.website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
    </>
  );
}
