import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {SelectionMark} from '../../../components/atoms/SelectionMark';
import {Text} from '../../../components/atoms/Text';
import type {Tone} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {sizes} from '../../../theme/metrics';
import type {Language} from '../../../utils/profileOptions';

const TILES_BY_LANGUAGE: Record<Language, {glyph: string; tone: Tone}> = {
  zh: {glyph: '文', tone: 'listening'},
  hi: {glyph: 'अ', tone: 'reading'},
  es: {glyph: 'Ñ', tone: 'speaking'},
  ar: {glyph: 'ض', tone: 'writing'},
  ko: {glyph: '한', tone: 'listening'},
};

type LanguageCardProps = {language: Language; isSelected: boolean; onPress: () => void};

export function LanguageCard({language, isSelected, onPress}: LanguageCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {glyph, tone} = TILES_BY_LANGUAGE[language];
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'default'}
      padding="md"
      onPress={onPress}
    >
      <Row gap="md">
        <Card aria-hidden tone={tone} padding="none" style={styles.tile}>
          <Text variant="heading" font="system" tone={tone} allowFontScaling={false}>
            {glyph}
          </Text>
        </Card>
        <Column flex={1} align="flex-start">
          <Text variant="label">{t(`language.${language}`)}</Text>
          <Text font="system" color="textSecondary">
            {t(`languageNativeName.${language}`)}
          </Text>
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({radii}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
  },
}));
