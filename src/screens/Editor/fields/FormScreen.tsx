import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {type ScrollView, View} from 'react-native';

import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {StackScreen, type StackScreenProps} from '../../../components/templates/StackScreen';
import {getOwnError, type InputField} from '../model/field';

/** Leaves what precedes the field in view. */
const REVEAL_MARGIN = 160;

/** An object, so that a second request for the same path scrolls again. */
export interface RevealTarget {
  path: string;
}

const RevealContext = createContext<{path: string; revealView: (view: View) => void} | null>(null);

/** A form that scrolls to the field at `revealTarget`. */
export function FormScreen({
  revealTarget,
  children,
  ...screenProps
}: StackScreenProps & {revealTarget?: RevealTarget}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealRequest = useMemo(() => {
    function revealView(view: View) {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({y: Math.max(y - REVEAL_MARGIN, 0), animated: false}),
        );
      }
    }
    return revealTarget ? {path: revealTarget.path, revealView} : null;
  }, [revealTarget]);
  return (
    <StackScreen {...screenProps} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false}>
        <RevealContext value={revealRequest}>
          <Column gap="md">{children}</Column>
        </RevealContext>
      </View>
    </StackScreen>
  );
}

export function FieldAnchor({path, children}: {path: string; children: ReactNode}): ReactElement {
  const revealRequest = useContext(RevealContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (revealRequest?.path === path && viewRef.current) {
      revealRequest.revealView(viewRef.current);
    }
  }, [path, revealRequest]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

/** The error of a field that has no input of its own, such as a list. */
export function FieldError({field}: {field: InputField<unknown>}): ReactElement | null {
  const message = getOwnError(field);
  return message ? (
    <FieldAnchor path={field.path}>
      <Text role="alert" variant="caption" color="error">
        {message}
      </Text>
    </FieldAnchor>
  ) : null;
}
