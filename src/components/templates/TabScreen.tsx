import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {ScrollView} from 'react-native';

import {useMaxTitleScale} from '../../hooks/useMaxTitleScale';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {createStyles} from '../../theme/createStyles';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

type TabScreenProps = Omit<ScreenBodyProps, 'scrollRef'> & {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
};

export function TabScreen({title, overline, actions, ...bodyProps}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const {clearance} = useTabBarLayout();
  const maxTitleScale = useMaxTitleScale();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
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
      <ScreenBody {...bodyProps} scrollRef={scrollRef} bottomClearance={clearance} />
    </ScreenFrame>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
