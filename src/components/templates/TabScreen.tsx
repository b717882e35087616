import type {ReactElement, ReactNode} from 'react';

import {useMaxTitleScale} from '../../hooks/useMaxTitleScale';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {createStyles} from '../../theme/createStyles';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

type TabScreenProps = ScreenBodyProps & {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
};

export function TabScreen({title, overline, actions, ...bodyProps}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const {clearance} = useTabBarLayout();
  const maxTitleScale = useMaxTitleScale();
  return (
    <ScreenFrame>
      <Row gap="sm" style={styles.header}>
        <Column flex={1}>
          {overline !== undefined && (
            <Text variant="caption" color="textSecondary">
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title" maxFontSizeMultiplier={maxTitleScale}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      <ScreenBody {...bodyProps} bottomClearance={clearance} />
    </ScreenFrame>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
