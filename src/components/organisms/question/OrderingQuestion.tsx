import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Card} from '../../atoms/Card';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {getBlankStatus} from './answerStatus';
import {BlankSlot} from './BlankSlot';
import type {QuestionProps} from './questionProps';
import {getBlankChoices, replaceEntry} from './responses';
import {RichText} from './RichText';

/** Build a Sentence: a tap moves a tile to the first empty slot, and a tap on a slot returns it. */
export function OrderingQuestion({
  question,
  response,
  onChange,
  review,
}: QuestionProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const choices = getBlankChoices(question, response);
  const answerKey = review?.solutions[0]?.answerKey;
  const lines = question.body?.lines ?? [];
  const emptyIndex = choices.indexOf(null);

  function renderBlank(blankIndex: number) {
    const choice = choices[blankIndex] ?? null;
    const word = choice === null ? undefined : question.options[choice];
    if (answerKey) {
      return (
        <BlankSlot
          status={getBlankStatus(choice !== null, answerKey[blankIndex] === choice)}
          text={word}
        />
      );
    }
    if (word === undefined) {
      return <View style={[styles.emptySlot, blankIndex === emptyIndex && styles.nextSlot]} />;
    }
    const onPress = () => onChange?.({choice: replaceEntry(choices, blankIndex, null)});
    return (
      <BlankSlot
        status="selected"
        text={word}
        action={{label: t('question.removeWord', {word}), onPress}}
      />
    );
  }

  return (
    <>
      {lines.slice(0, -1).map((line, index) => (
        <Card key={index} tone="writing" style={styles.firstTurn}>
          <Text variant="passage">{line}</Text>
        </Card>
      ))}
      <Card style={styles.reply}>
        <RichText text={lines.at(-1) ?? ''} variant="passage" renderBlank={renderBlank} />
      </Card>
      {!review && (
        <Row role="group" aria-label={t('question.wordTiles')} wrap gap="sm" justify="center">
          {question.options.map((word, index) => (
            <Pressable
              key={index}
              role="button"
              disabled={choices.includes(index) || emptyIndex < 0}
              onPress={() => onChange?.({choice: replaceEntry(choices, emptyIndex, index)})}
              style={({pressed}) => [
                styles.tile,
                pressed && styles.pressed,
                choices.includes(index) && styles.usedTile,
              ]}
            >
              <Text variant="label" align="center">
                {word}
              </Text>
            </Pressable>
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = createStyles(({colors, opacities, radii, shadows, sizes, spacing}) => ({
  firstTurn: {
    alignSelf: 'flex-start',
    marginRight: spacing.xxl,
    borderBottomLeftRadius: spacing.xs,
  },
  reply: {marginBottom: spacing.sm, marginLeft: spacing.lg, borderBottomRightRadius: spacing.xs},
  emptySlot: {
    width: 56,
    height: sizes.touchTarget,
    marginHorizontal: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  nextSlot: {borderColor: colors.text},
  tile: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  pressed: {opacity: opacities.pressed},
  usedTile: {
    borderStyle: 'dashed',
    backgroundColor: colors.transparent,
    boxShadow: [],
    opacity: opacities.disabled,
  },
}));
