import {io} from 'socket.io-client';

import type {ApiClient} from './client';
import type {TokenManager} from './TokenManager';

const EVALUATION_EVENT = 'evaluationFinished';

/** Returns a subscribe function whose socket is connected only while it has subscribers. */
export function createEvaluationSocket(
  apiBaseUrl: string,
  tokens: Pick<TokenManager, 'getAccessToken'>,
): ApiClient['subscribeToEvaluations'] {
  const socket = io(apiBaseUrl, {
    autoConnect: false,
    // Long polling needs sticky sessions, and API processes keep no state.
    transports: ['websocket'],
    // Without a token the server refuses the connection, and subscribers rely on polling.
    auth: sendCredentials => {
      tokens.getAccessToken().then(
        token => sendCredentials({token}),
        () => sendCredentials({token: null}),
      );
    },
  });

  return listener => {
    const handleEvent = ({responseId}: {responseId: string}) => listener(responseId);
    const isFirstSubscriber = !socket.hasListeners(EVALUATION_EVENT);
    socket.on(EVALUATION_EVENT, handleEvent);
    if (isFirstSubscriber) {
      socket.connect();
    }
    return () => {
      socket.off(EVALUATION_EVENT, handleEvent);
      if (!socket.hasListeners(EVALUATION_EVENT)) {
        socket.disconnect();
      }
    };
  };
}
