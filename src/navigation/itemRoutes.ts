import type {Schemas} from '../api/types';

export type RoutableItem = Pick<Schemas['ItemSummary'], 'kind' | 'section'>;

const ROUTE_NAMES_BY_KIND = {
  test: 'TestIntro',
  passage: 'Passage',
  audio: 'Listening',
  tutorial: 'InterviewTutorial',
  clip: 'Clip',
  deck: 'Deck',
} as const;

/** Each of these routes takes `{itemId}`. */
type ItemRouteName = (typeof ROUTE_NAMES_BY_KIND)[RoutableItem['kind']] | 'WordTutorial';

export function getItemRouteName({kind, section}: RoutableItem): ItemRouteName {
  return kind === 'tutorial' && section === 'vocabulary'
    ? 'WordTutorial'
    : ROUTE_NAMES_BY_KIND[kind];
}
