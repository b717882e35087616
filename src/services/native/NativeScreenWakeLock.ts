import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

import type {ScreenWakeLock} from '../ScreenWakeLock';

/** Counts holders, because the library has one flag that the first release would clear. */
export class NativeScreenWakeLock implements ScreenWakeLock {
  private holderCount = 0;

  acquireLock(): () => void {
    this.holderCount += 1;
    activateKeepAwake();
    return () => {
      this.holderCount -= 1;
      if (this.holderCount === 0) {
        deactivateKeepAwake();
      }
    };
  }
}
