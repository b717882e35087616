import type {
  IdentityProvider,
  PlatformCredential,
  PlatformSignIn,
} from '../../src/services/PlatformSignIn';

/** Signs in without a sheet. Only the server's development entry accepts its tokens. */
export class FakePlatformSignIn implements PlatformSignIn {
  readonly providers: IdentityProvider[] = ['apple', 'google'];

  requestCredential(provider: IdentityProvider): Promise<PlatformCredential | null> {
    return Promise.resolve({
      provider,
      identityToken: `sandbox:${provider}@example.com`,
      nonce: null,
      authorizationCode: null,
    });
  }
}
