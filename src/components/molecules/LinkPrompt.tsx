import type {ReactElement} from 'react';

import {Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {TextButton} from '../atoms/TextButton';

type LinkPromptProps = {prompt: string; label: string; onPress: () => void};

/** A centred question followed by the link that answers it. */
export function LinkPrompt({prompt, label, onPress}: LinkPromptProps): ReactElement {
  return (
    <Row wrap gap="xs" justify="center">
      <Text variant="labelSmall" weight="regular" color="textSecondary">
        {prompt}
      </Text>
      <TextButton label={label} onPress={onPress} />
    </Row>
  );
}
