import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../assistant/phrases';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

export function StaffLanguagePicker({ language, onChange }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (code) => t(`ask.language.${code}`);
  const sortedCodes = Object.keys(LANGUAGES).sort((first, second) =>
    getLabel(first).localeCompare(getLabel(second), i18n.language),
  );

  function selectLanguage(code) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <>
      <Chip
        icon="translate"
        label={LANGUAGES[language].name}
        aria-label={t('ask.staffLanguage.change', { language: getLabel(language) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        padded={false}
        title={t('ask.staffLanguage.title')}
        onClose={() => setIsOpen(false)}
      >
        {sortedCodes.map((code) => (
          <ListRow
            key={code}
            role="radio"
            title={getLabel(code)}
            value={code === i18n.language ? undefined : LANGUAGES[code].name}
            checked={code === language}
            onPress={() => selectLanguage(code)}
          />
        ))}
      </Sheet>
    </>
  );
}
