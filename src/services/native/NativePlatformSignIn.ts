import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import configuredClientIds from '../../config/googleSignIn.json';
import type {IdentityProvider, PlatformCredential, PlatformSignIn} from '../PlatformSignIn';
import {getNativeErrorCode} from './nativeErrorCode';

type GoogleClientIds = {webClientId: string; iosClientId: string};

function isGoogleConfigured({webClientId, iosClientId}: GoogleClientIds): boolean {
  return webClientId !== '' && (Platform.OS !== 'ios' || iosClientId !== '');
}

/** Offers Apple on iOS, and Google in a build that has its client ids. */
export class NativePlatformSignIn implements PlatformSignIn {
  readonly providers: IdentityProvider[] = [];

  constructor(googleClientIds: GoogleClientIds = configuredClientIds) {
    if (appleAuth.isSupported) {
      this.providers.push('apple');
    }
    if (isGoogleConfigured(googleClientIds)) {
      GoogleSignin.configure(googleClientIds);
      this.providers.push('google');
    }
  }

  requestCredential(provider: IdentityProvider): Promise<PlatformCredential | null> {
    return provider === 'apple' ? requestAppleCredential() : requestGoogleCredential();
  }
}

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  try {
    // The library generates `nonce` and sends its SHA-256 digest to Apple.
    const {identityToken, nonce, authorizationCode} = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return {
      provider: 'apple',
      identityToken: requireToken(identityToken),
      nonce,
      authorizationCode,
    };
  } catch (error) {
    if (getNativeErrorCode(error) === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredential(): Promise<PlatformCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The app has its own session. Ending Google's makes the next sign-in offer every account.
  await GoogleSignin.signOut();
  const identityToken = requireToken(response.data.idToken);
  return {provider: 'google', identityToken, nonce: null, authorizationCode: null};
}

function requireToken(identityToken: string | null): string {
  if (identityToken === null) {
    throw new Error('The provider returned identityToken=null');
  }
  return identityToken;
}
