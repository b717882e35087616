import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';

import {brandColors} from '../../theme/colors';
import {Row} from './Layout';
import {Text} from './Text';

type LogoProps = {size?: number; hasWordmark?: boolean};

export function Logo({size = 44, hasWordmark = true}: LogoProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('appName')} gap="md">
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Path
          d="M14 0h16a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H4a4 4 0 0 1-4-4V14A14 14 0 0 1 14 0z"
          fill={brandColors.lime}
        />
        <Path
          d="M12 20v4M17 16v12M22 12v20M27 17v10M32 20v4"
          stroke={brandColors.midnight}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
      {hasWordmark && <Text variant="heading">{t('appName')}</Text>}
    </Row>
  );
}
