import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {SECTION_ICONS} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useWindowClass} from '../../../hooks/useWindowClass';
import type {Exam} from '../../../utils/exams';

const LIBRARIES = [
  {kind: 'audio', section: 'listening'},
  {kind: 'passage', section: 'reading'},
] as const;

interface LibraryLinksProps {
  items: Schemas['ItemSummary'][];
  exam: Exam | undefined;
}

/** A link to each library that has something among `items`. */
export function LibraryLinks({items, exam}: LibraryLinksProps): ReactElement | null {
  const {t} = useTranslation('tests', {keyPrefix: 'library'});
  const navigation = useAppNavigation();
  const {isVeryNarrow} = useWindowClass();
  const libraries = LIBRARIES.map(library => ({
    ...library,
    count: items.filter(item => item.kind === library.kind).length,
  })).filter(({count}) => count > 0);
  if (libraries.length === 0) {
    return null;
  }
  return (
    <Row gap="sm" align="stretch">
      {libraries.map(({kind, section, count}) => (
        <Card
          key={kind}
          tone={section}
          padding="md"
          style={styles.link}
          onPress={() => navigation.navigate('Library', {kind, exam})}
        >
          <Row gap="sm">
            {!isVeryNarrow && <Icon icon={SECTION_ICONS[section]} tone={section} />}
            <Column flex={1}>
              <Text variant="labelSmall">{t(`${kind}.title`)}</Text>
              <Text variant="caption" tone={section}>
                {t(`${kind}.count`, {count})}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({link: {flex: 1, justifyContent: 'center'}});
