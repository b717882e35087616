import type {ReactElement} from 'react';

import type {LexiconEntry} from '../../../utils/wordCards';
import {Text, type TextProps} from '../../atoms/Text';
import {createGlossSplitter} from '../passage/passageText';

type ExampleTextProps = TextProps & {text: string; entries: LexiconEntry[]};

/** Shows `text` with each form of `entries` in bold. */
export function ExampleText({text, entries, ...props}: ExampleTextProps): ReactElement {
  return (
    <Text {...props}>
      {createGlossSplitter(entries)(text).map((run, index) =>
        run.entry ? (
          <Text key={index} weight="bold">
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
