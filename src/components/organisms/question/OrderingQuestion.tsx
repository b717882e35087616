import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Card} from '../../atoms/Card';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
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
  // The words are compared, not their indexes, because two tiles can carry the same word.
  const correctWords = review?.solutions[0]?.answerKey.map(index => question.options[index]);
  const lines = question.body?.lines ?? [];
  const emptyIndex = choices.indexOf(null);

  function renderBlank(blankIndex: number) {
    const choice = choices[blankIndex] ?? null;
    const word = choice === null ? undefined : question.options[choice];
    if (correctWords) {
      return (
        <BlankSlot status={word === correctWords[blankIndex] ? 'correct' : 'wrong'} text={word} />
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
            <WordTile
              key={index}
              word={word}
              isUsed={choices.includes(index)}
              isDisabled={emptyIndex < 0}
              onPress={() => onChange?.({choice: replaceEntry(choices, emptyIndex, index)})}
            />
          ))}
        </Row>
      )}
    </>
  );
}

type WordTileProps = {word: string; isUsed: boolean; isDisabled: boolean; onPress: () => void};

function WordTile({word, isUsed, isDisabled, onPress}: WordTileProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isUsed || isDisabled}
      onPress={onPress}
      style={({pressed}) => [styles.tile, pressed && styles.pressed, isUsed && styles.usedTile]}
    >
      <Text variant="label" align="center">
        {word}
      </Text>
    </Pressable>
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
