import { useTranslation } from 'react-i18next';

import { AnswerControl } from '../../components/venue/AnswerControl';
import { PRACTICES, STAFF_KNOWLEDGE_NAMES } from '../../utils/practices';
import { MEAL_TYPES } from '../../utils/venueOptions';

import { ChipField } from './ChipField';
import { FormSection } from './FormSection';
import { FormTextField } from './FormTextField';
import { VisitDateField } from './VisitDateField';
import { MAX_LENGTHS } from './formRules';
import { useField } from './useField';

const REACTIONS = ['none', 'mild', 'significant'];

function PracticeField({ control, name }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(control, name);
  return (
    <AnswerControl
      label={t(`contribute.report.question.${name}`)}
      hint={t(`contribute.report.questionHint.${name}`)}
      value={value}
      onChange={onChange}
    />
  );
}

export function ReportFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormSection>
        <VisitDateField control={control} />
        <ChipField
          control={control}
          name="mealType"
          label={t('contribute.report.meal')}
          options={MEAL_TYPES}
          getLabel={(meal) => t(`guidance.meal.${meal}`)}
        />
      </FormSection>
      <FormSection title={t('contribute.report.kitchen')}>
        {PRACTICES.map((practice) => (
          <PracticeField key={practice} control={control} name={practice} />
        ))}
        <ChipField
          isClearable
          control={control}
          name="staffKnowledge"
          label={t('contribute.report.staffKnowledge')}
          hint={t('contribute.optional')}
          options={Object.keys(STAFF_KNOWLEDGE_NAMES).map(Number)}
          getLabel={(level) =>
            t(`contribute.report.staffKnowledgeOption.${STAFF_KNOWLEDGE_NAMES[level]}`)
          }
        />
      </FormSection>
      <FormSection title={t('contribute.report.yourMeal')}>
        <ChipField
          isClearable
          control={control}
          name="reaction"
          label={t('contribute.report.reaction')}
          hint={t('contribute.report.reactionHint')}
          options={REACTIONS}
          getLabel={(reaction) => t(`contribute.report.reactionOption.${reaction}`)}
        />
        <FormTextField
          control={control}
          name="items"
          label={t('contribute.report.items')}
          hint={t('contribute.optional')}
          limit={MAX_LENGTHS.items}
        />
        <FormTextField
          control={control}
          name="comment"
          multiline
          label={t('contribute.report.comment')}
          placeholder={t('contribute.report.commentPlaceholder')}
          hint={t('contribute.optional')}
          limit={MAX_LENGTHS.comment}
        />
      </FormSection>
    </>
  );
}
