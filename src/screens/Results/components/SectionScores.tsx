import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {SectionTile} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {createStyles} from '../../../theme/createStyles';
import {formatScaledScore, getScoreFraction} from '../../../utils/formatResult';
import {formatBand} from '../../../utils/formatScore';

interface SectionScoresProps {
  result: Schemas['AttemptResult'];
  item: Schemas['ItemDetail'];
}

export function SectionScores({result, item}: SectionScoresProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (result.sectionScores.length === 0) {
    return null;
  }
  return (
    <Card padding="sm">
      {result.sectionScores.map(sectionResult => {
        const sectionIndex = item.sections.findIndex(
          ({section}) => section === sectionResult.section,
        );
        return (
          <SectionRow
            key={sectionResult.section}
            sectionResult={sectionResult}
            hasBandColumn={result.sectionScores.some(({score}) => score?.band != null)}
            onPress={() => navigation.navigate('Review', {attemptId: result.id, sectionIndex})}
          />
        );
      })}
    </Card>
  );
}

interface SectionRowProps {
  sectionResult: Schemas['SectionResult'];
  /** Reserves the width of a TOEFL band, so that every row's bar has the same length. */
  hasBandColumn: boolean;
  onPress: () => void;
}

function SectionRow({sectionResult, hasBandColumn, onPress}: SectionRowProps) {
  const {t} = useTranslation(['tests', 'common']);
  const {isNarrow} = useWindowClass();
  const styles = useStyles();
  const {section, score, correctCount, markCount, pendingCount} = sectionResult;

  function getCaption() {
    if (pendingCount > 0) {
      return t('results.scoring');
    }
    // The marks of TOEFL Writing cover only its Build a Sentence items.
    if (markCount > 0 && section !== 'writing') {
      return t('results.rawScore', {correctCount, markCount});
    }
    return t(score ? 'results.estimate' : 'results.noScore');
  }

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
    >
      <SectionTile section={section} />
      <Column flex={1} gap="xs">
        <Row wrap justify="space-between" style={styles.labels}>
          <Text variant="label">{t(`common:section.${section}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {getCaption()}
          </Text>
        </Row>
        <ProgressBar tone={section} fraction={getScoreFraction(score)} />
      </Column>
      <Column align="center" style={hasBandColumn ? styles.scoreWithBand : styles.score}>
        <Text variant="heading" color={pendingCount > 0 ? 'textSecondary' : 'text'}>
          {formatScaledScore(score)}
        </Text>
        {score?.band != null && (
          <Text variant="badge" color="textSecondary">
            {t('results.band', {band: formatBand(score.band)})}
          </Text>
        )}
      </Column>
      {!isNarrow && <Icon icon={ChevronRight} color="textSecondary" />}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
  pressed: {backgroundColor: colors.surfacePressed},
  labels: {columnGap: spacing.sm},
  score: {minWidth: 36},
  scoreWithBand: {minWidth: 52},
}));
