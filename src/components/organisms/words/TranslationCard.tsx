import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../../api/profile';
import type {Schemas} from '../../../api/types';
import type {Tone} from '../../../theme/colors';
import {Card} from '../../atoms/Card';
import {Text} from '../../atoms/Text';

/** The translation in the profile's language. */
export function TranslationCard({
  translations,
  tone = 'vocabulary',
}: {
  tone?: Tone;
  translations: Schemas['Translations'];
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useProfile().data?.translationLang;
  if (!language || translations[language] === '') {
    return null;
  }
  const isRightToLeft = language === 'ar';
  const textProps = {
    font: 'system',
    accessibilityLanguage: language,
    align: isRightToLeft ? 'right' : 'left',
    style: {writingDirection: isRightToLeft ? 'rtl' : 'ltr'},
  } as const;
  return (
    <Card tone={tone} padding="md" gap="xxs">
      <Text {...textProps} variant="caption" color="textSecondary">
        {t(`languageNativeName.${language}`)}
      </Text>
      <Text {...textProps} variant="heading" weight="bold">
        {translations[language]}
      </Text>
    </Card>
  );
}
