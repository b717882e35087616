import type {ReactElement} from 'react';

import {useMaxTitleScale} from '../../hooks/useMaxTitleScale';
import {Text} from './Text';

type HeroHeadlineProps = {first: string; second: string; align?: 'center'};

/** A two-line title whose second line is lime. */
export function HeroHeadline({first, second, align}: HeroHeadlineProps): ReactElement {
  const maxTitleScale = useMaxTitleScale();
  return (
    <Text role="heading" variant="title" align={align} maxFontSizeMultiplier={maxTitleScale}>
      {`${first}\n`}
      <Text color="accentText">{second}</Text>
    </Text>
  );
}
