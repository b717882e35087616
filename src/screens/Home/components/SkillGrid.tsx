import AudioLines from 'lucide-react-native/icons/audio-lines';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {IconTile, type IconTileProps} from '../../../components/atoms/IconTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {SECTION_ICONS} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useMaxTitleScale} from '../../../hooks/useMaxTitleScale';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {sizes} from '../../../theme/metrics';
import {type Estimate, formatEstimate, type Skill} from '../../../utils/formatEstimate';
import {getScoreFraction} from '../../../utils/formatResult';

const SKILL_TILES: Record<Skill, IconTileProps> = {
  overall: {icon: Gauge, tone: 'neutral'},
  listening: {icon: SECTION_ICONS.listening, tone: 'listening'},
  reading: {icon: SECTION_ICONS.reading, tone: 'reading'},
  speaking: {icon: SECTION_ICONS.speaking, tone: 'speaking'},
  writing: {icon: SECTION_ICONS.writing, tone: 'writing'},
  verbal: {icon: SECTION_ICONS.verbal, tone: 'verbal'},
  quant: {icon: SECTION_ICONS.quant, tone: 'quant'},
  delivery: {icon: Gauge, tone: 'neutral'},
  pronunciation: {icon: SECTION_ICONS.speaking, tone: 'speaking'},
  fluency: {icon: AudioLines, tone: 'listening'},
  accuracy: {icon: SpellCheck, tone: 'reading'},
  coverage: {icon: ListChecks, tone: 'success'},
};

function isRough({score, hasEnoughEvidence}: Estimate): boolean {
  return score !== null && !hasEnoughEvidence;
}

export function SkillGrid({skills}: {skills: Estimate[]}): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeading
        title={t('skills.title')}
        action={{label: t('skills.seeProgress'), onPress: () => navigation.navigate('Progress')}}
      />
      <Row wrap gap="sm" align="stretch">
        {skills.map(estimate => (
          <SkillCard key={estimate.skill} estimate={estimate} />
        ))}
      </Row>
      {skills.some(isRough) && (
        <Text variant="caption" color="textSecondary">
          {t('estimate.roughNote')}
        </Text>
      )}
    </>
  );
}

function SkillCard({estimate}: {estimate: Estimate}) {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  const {isNarrow} = useWindowClass();
  const maxScoreScale = useMaxTitleScale();
  const {skill, score} = estimate;
  const scoreText = formatEstimate(estimate);
  const spokenScore = isRough(estimate) ? t('estimate.roughLabel', {score: scoreText}) : scoreText;
  const name = (
    <Text variant="caption" color="textSecondary">
      {t(`skill.${skill}`)}
    </Text>
  );
  return (
    <Card
      padding="md"
      gap="sm"
      aria-label={`${t(`skill.${skill}`)}: ${score ? spokenScore : t('estimate.none')}`}
      style={styles.card}
      onPress={() => navigation.navigate('Progress', {skill})}
    >
      {isNarrow && name}
      <Row gap="sm">
        <IconTile {...SKILL_TILES[skill]} size={isNarrow ? sizes.chip : sizes.tile} />
        <Column flex={1}>
          {!isNarrow && name}
          <Text variant="heading" maxFontSizeMultiplier={maxScoreScale}>
            {isRough(estimate) ? t('estimate.rough', {score: scoreText}) : scoreText}
          </Text>
        </Column>
      </Row>
      <ProgressBar tone={SKILL_TILES[skill].tone} fraction={getScoreFraction(score)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between'},
});
