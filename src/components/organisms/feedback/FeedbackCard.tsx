import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {spacing} from '../../../theme/metrics';
import {Card} from '../../atoms/Card';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';

/** Actions that would leave the title less than this move to a line of their own. */
const MIN_TITLE_WIDTH = 72;

type FeedbackCardProps = {title: string; actions?: ReactNode; children: ReactNode};

export function FeedbackCard({title, actions, children}: FeedbackCardProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <Card gap="md">
      <Row wrap gap="sm">
        <Text
          role="heading"
          variant="label"
          weight="bold"
          style={[styles.title, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}
        >
          {title}
        </Text>
        {Boolean(actions) && (
          <Row wrap gap="sm" style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flexGrow: 1, flexShrink: 1},
  // Offsets the touch area around small buttons.
  actions: {maxWidth: '100%', marginVertical: -spacing.xs},
});
