import {Children, useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {DatePickerViewProps} from '../src/services/DatePickerView';
import type {GradientViewProps} from '../src/services/GradientView';
import type {PagerViewProps} from '../src/services/PagerView';
import type {VideoViewProps} from '../src/services/VideoView';

/** Reports a seek as progress. A test sends other events with `fireEvent(video, 'end')`. */
export function FakeVideoView({ref, ...props}: VideoViewProps) {
  useImperativeHandle(ref, () => ({seekTo: positionMs => props.onProgress?.(positionMs)}));
  return <View testID="video" {...props} />;
}

/** Mounts every page and hides all but the current one from queries. */
export function FakePagerView({children, ...props}: PagerViewProps) {
  return (
    <View testID="pager" {...props}>
      {Children.map(children, (page, index) => (
        <View aria-hidden={index !== props.pageIndex}>{page}</View>
      ))}
    </View>
  );
}

export function FakeGradientView({style, children}: GradientViewProps) {
  return <View style={style}>{children}</View>;
}

/** A test picks a value with `fireEvent(datePicker, 'confirm', date)`. */
export function FakeDatePickerView(props: DatePickerViewProps) {
  return props.isVisible ? <View testID="datePicker" {...props} /> : null;
}
