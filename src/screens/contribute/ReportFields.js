import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { AnswerControl } from '../../components/venue/AnswerControl';
import { PRACTICES, STAFF_KNOWLEDGE_NAMES } from '../../utils/practices';
import { MEAL_TYPES } from '../../utils/venueOptions';

import { ChipField } from './ChipField';
import { FieldGroup } from './FieldGroup';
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

/** Pressing the selected option clears the field. */
function OptionalChoiceField({ control, name, label, hint, options }) {
  const { value, onChange } = useField(control, name);
  return (
    <FieldGroup label={label} hint={hint}>
      <SegmentedControl
        showCheck
        label={label}
        options={options}
        value={value}
        onChange={(option) => onChange(option === value ? null : option)}
      />
    </FieldGroup>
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
        <OptionalChoiceField
          control={control}
          name="staffKnowledge"
          label={t('contribute.report.staffKnowledge')}
          hint={t('contribute.optional')}
          options={Object.entries(STAFF_KNOWLEDGE_NAMES).map(([value, name]) => ({
            value: Number(value),
            label: t(`contribute.report.staffKnowledgeOption.${name}`),
          }))}
        />
      </FormSection>
      <FormSection title={t('contribute.report.yourMeal')}>
        <OptionalChoiceField
          control={control}
          name="reaction"
          label={t('contribute.report.reaction')}
          hint={t('contribute.report.reactionHint')}
          options={REACTIONS.map((value) => ({
            value,
            label: t(`contribute.report.reactionOption.${value}`),
          }))}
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
