import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';

import type {Recorder} from '../../audio/Recorder';
import {useRecorderAction} from '../../hooks/useRecorderAction';
import {useStoreValue} from '../../hooks/useStoreValue';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {Icon} from '../atoms/Icon';
import {Pulse} from '../atoms/Pulse';

type MicrophoneButtonProps = {recorder: Recorder; startLabel?: string; isDisabled?: boolean};

/** The round form of `RecorderButton`. */
export function MicrophoneButton({
  recorder,
  startLabel,
  isDisabled = false,
}: MicrophoneButtonProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const action = useRecorderAction(recorder, startLabel);
  const isRecording = useStoreValue(recorder, state => state.status === 'recording');
  const Halo = isRecording ? Pulse : View;
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      disabled={isDisabled || action.isDisabled || action.isLoading}
      onPress={action.onPress}
      style={({pressed}) => [
        styles.target,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Halo style={styles.halo} />
      <View style={styles.disc}>
        {action.isLoading ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          <Icon icon={action.icon} size={28} color="onAccent" />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii}) => ({
  target: {alignItems: 'center', justifyContent: 'center', width: 88, height: 88},
  pressed: {transform: [{scale: 0.94}]},
  disabled: {opacity: opacities.disabled},
  halo: {
    position: 'absolute',
    width: 88,
    height: 88,
    borderRadius: radii.capsule,
    backgroundColor: colors.accentBorder,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
