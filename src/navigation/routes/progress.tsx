import {ProgressScreen} from '../../screens/Progress/ProgressScreen';
import type {Skill} from '../../utils/formatEstimate';
import {Stack} from '../Stack';

export type ProgressParamList = {
  Progress: {skill?: Skill} | undefined;
};

export const progressScreens = <Stack.Screen name="Progress" component={ProgressScreen} />;
