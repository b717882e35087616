import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';

/** The rules of the runner that apply to this section in this mode. */
export function SectionRules(): ReactElement | false {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.rules'});
  const runner = useRunner();
  const {section, session} = runner;
  const questions = section.parts.flatMap(part => part.questions);
  const navigationRule = canNavigateFreely(runner)
    ? {icon: ArrowLeftRight, text: t('freeNavigation')}
    : {icon: ArrowRight, text: t('forwardOnly')};
  const rules = [
    section.durationSeconds !== null && {icon: Timer, text: t(`timer.${session.mode}`)},
    section.section === 'listening' && {icon: Volume2, text: t(`audio.${session.mode}`)},
    section.parts.some(part => part.passage) && {
      icon: Highlighter,
      text: t(`passage.${session.mode}`),
    },
    questions.some(({type}) => type === 'speaking') && {
      icon: Mic,
      text: t(`speaking.${session.mode}`),
    },
    section.section === 'quant' && {icon: Calculator, text: t('calculator')},
    questions.length > 1 && navigationRule,
  ].filter(rule => rule !== false);
  return (
    rules.length > 0 && (
      <Card gap="md">
        {rules.map(({icon, text}) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon icon={icon} color="textSecondary" />
            <Column flex={1}>
              <Text variant="labelSmall" weight="regular">
                {text}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    )
  );
}
