import type {ReactElement, ReactNode} from 'react';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {createStyles} from '../../theme/createStyles';
import {Column} from '../atoms/Layout';
import {Text} from '../atoms/Text';

export type FieldProps = {
  label: string;
  /** Keeps `label` as the accessible name without showing it above the field. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
};

/** The label above a form control and the hint or error below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="labelSmall">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.text},
  invalid: {borderColor: colors.error},
}));
