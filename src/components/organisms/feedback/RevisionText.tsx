import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {createStyles} from '../../../theme/createStyles';
import {Text} from '../../atoms/Text';

type Segment = Schemas['RevisionSegment'];

type RevisionTextProps = {segments: readonly Segment[]; onSelect?: (segmentIndex: number) => void};

/** Text with each removed span struck through and each replacement highlighted. */
export function RevisionText({segments, onSelect}: RevisionTextProps): ReactElement {
  const {t} = useTranslation('feedback');
  const styles = useStyles();

  function renderSegment({original, change}: Segment, index: number) {
    if (change === null) {
      return original;
    }
    const {replacement} = change;
    const label = t(replacement ? 'revision.replaceLabel' : 'revision.removeLabel', {
      original: original.trim(),
      replacement: replacement.trim(),
    });
    const buttonProps =
      onSelect && ({role: 'link', 'aria-label': label, onPress: () => onSelect(index)} as const);
    return (
      <Text key={index} {...buttonProps}>
        <Text color={change.isError ? 'error' : 'textSecondary'} style={styles.removed}>
          {original}
        </Text>
        {replacement !== '' && ' '}
        <Text weight="semibold" color="onAccent" style={styles.added}>
          {replacement}
        </Text>
      </Text>
    );
  }

  return <Text variant="transcript">{segments.map(renderSegment)}</Text>;
}

const useStyles = createStyles(({colors}) => ({
  removed: {textDecorationLine: 'line-through'},
  added: {backgroundColor: colors.accentSoft},
}));
