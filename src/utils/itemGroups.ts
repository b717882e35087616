import type {Schemas} from '../api/types';

type Item = Schemas['ItemSummary'];
type AccessLevel = Schemas['SubscriptionView']['accessLevel'];

const GROUPS_BY_FORMAT = {
  level_check: 'mock',
  short_mock: 'mock',
  mock: 'mock',
  sectional: 'sectional',
  topical: 'topical',
  lecture: 'lecture',
  conversation: 'conversation',
} as const;

type FormatGroup = (typeof GROUPS_BY_FORMAT)[keyof typeof GROUPS_BY_FORMAT];

export type ItemGroup = FormatGroup | 'passage' | 'free' | 'fullPlan';

/** Returns the heading above each of `sortedItems`. A list with only one group has none. */
export function listGroupHeadings(
  sortedItems: Item[],
  accessLevel: AccessLevel | undefined,
): (ItemGroup | undefined)[] {
  const groups = sortedItems.map(item => getItemGroup(item, accessLevel));
  return new Set(groups).size > 1
    ? groups.map((group, index) => (group === groups[index - 1] ? undefined : group))
    : [];
}

/** Each group is contiguous in the order of `sortItems`. */
function getItemGroup(item: Item, accessLevel: AccessLevel | undefined): ItemGroup {
  if (accessLevel === 'free' && !item.isLocked) {
    return 'free';
  }
  if (accessLevel === 'basic' && item.isLocked) {
    return 'fullPlan';
  }
  return item.format === null ? 'passage' : GROUPS_BY_FORMAT[item.format];
}
