import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {formatLetter} from '../../../utils/formatLetter';
import {Card} from '../../atoms/Card';
import {Icon} from '../../atoms/Icon';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import type {BodyProps} from './questionProps';
import {RichText} from './RichText';
import {FormBody, TableBody} from './TabularBodies';

const LAYOUTS_BY_STYLE = {
  text: Paragraphs,
  notes: BulletList,
  form: FormBody,
  table: TableBody,
  flow_chart: FlowChart,
  comparison: Comparison,
  posts: Posts,
};

/** The form, table, notes or other structured text under a prompt. */
export function QuestionBodyView({
  body,
  renderBlank,
}: Omit<BodyProps, 'body'> & {body: BodyProps['body'] | null}): ReactElement | null {
  if (body === null) {
    return null;
  }
  return (
    <Card padding="lg">
      <QuestionBodyContent body={body} renderBlank={renderBlank} />
    </Card>
  );
}

/** A body without its card. */
export function QuestionBodyContent({body, renderBlank}: BodyProps): ReactElement {
  const Layout = LAYOUTS_BY_STYLE[body.style];
  return (
    <Column gap="md">
      {body.title !== '' && (
        <Text variant="label" weight="bold">
          {body.title}
        </Text>
      )}
      <Layout body={body} renderBlank={renderBlank} />
    </Column>
  );
}

function Paragraphs({body, renderBlank}: BodyProps) {
  return body.lines.map((line, index) => (
    <RichText key={index} text={line} variant="passage" renderBlank={renderBlank} />
  ));
}

export function BulletList({body, renderBlank}: BodyProps): ReactElement {
  return (
    <Column gap="xs">
      {body.lines.map((line, index) =>
        line.endsWith(':') ? (
          <RichText key={index} text={line} variant="label" renderBlank={renderBlank} />
        ) : (
          <Row key={index} gap="sm" align="baseline">
            <Text aria-hidden color="textSecondary">
              •
            </Text>
            <Column flex={1}>
              <RichText text={line} renderBlank={renderBlank} />
            </Column>
          </Row>
        ),
      )}
    </Column>
  );
}

function FlowChart({body, renderBlank}: BodyProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" align="center">
      {body.lines.map((line, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon icon={ArrowDown} color="textSecondary" />}
          <View style={styles.box}>
            <RichText text={line} isCentered renderBlank={renderBlank} />
          </View>
        </Fragment>
      ))}
    </Column>
  );
}

function Comparison({body}: BodyProps) {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  return (
    <Row align="stretch">
      {body.lines.map((line, index) => (
        <Column
          key={index}
          flex={1}
          gap="sm"
          style={[styles.quantity, index > 0 && styles.laterQuantity]}
        >
          <Text variant="labelSmall" tone="quant" align="center">
            {t('question.quantity', {letter: formatLetter(index)})}
          </Text>
          <Column justify="center" style={styles.quantityValue}>
            <RichText text={line} variant="passage" weight="semibold" isCentered />
          </Column>
        </Column>
      ))}
    </Row>
  );
}

function Posts({body}: BodyProps) {
  const styles = useStyles();
  return body.rows.map(([author = '', text = ''], index) => (
    <Row key={index} gap="md" align="flex-start">
      <View aria-hidden style={[styles.avatar, index === 0 && styles.firstAvatar]}>
        <Text
          variant="labelSmall"
          color={index === 0 ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {author.split(' ').at(-1)?.charAt(0)}
        </Text>
      </View>
      <Column flex={1}>
        <Text variant="labelSmall">{author}</Text>
        <Text>{text}</Text>
      </Column>
    </Row>
  ));
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  box: {
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  quantity: {paddingHorizontal: spacing.sm},
  laterQuantity: {borderLeftWidth: sizes.border, borderLeftColor: colors.border},
  quantityValue: {flexGrow: 1},
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  firstAvatar: {backgroundColor: colors.accentSoft},
}));
