import {createFakeServices} from '../../test/fakeServices';
import {interceptHttp} from '../../test/interceptHttp';
import {createApiClient} from './createApiClient';

const EXPIRED_REPLY = {status: 401, body: {code: 'token_expired'}};
const TOKENS_REPLY = {status: 200, body: {accessToken: 'new-access', refreshToken: 'new-refresh'}};

const isRefresh = request => request.url.endsWith('/auth/refresh');

async function createSignedInClient(services = createFakeServices()) {
  const onSessionExpired = jest.fn();
  const api = createApiClient(services, onSessionExpired);
  await api.tokens.saveTokens({accessToken: 'old-access', refreshToken: 'old-refresh'});
  return {api, services, onSessionExpired};
}

function expireAccessToken(refreshReply = TOKENS_REPLY) {
  return interceptHttp(request => {
    if (isRefresh(request)) {
      return refreshReply;
    }
    const isAuthorized = request.headers.Authorization === 'Bearer new-access';
    return isAuthorized ? {status: 200, body: {goal: 'ielts'}} : EXPIRED_REPLY;
  });
}

test('encodes path parameters', async () => {
  const {api} = await createSignedInClient();
  const requests = interceptHttp(() => ({status: 200}));

  await api.get('/items/{item_id}', {path: {item_id: 'a/b?c'}});

  expect(requests[0].url).toBe('https://api.test/items/a%2Fb%3Fc');
});

test('encodes the time zone offset in a query parameter', async () => {
  const {api} = await createSignedInClient();
  const requests = interceptHttp(() => ({status: 200}));

  await api.get('/content', {query: {since: '2026-01-05T08:00:00+00:00'}});

  expect(new URL(requests[0].url).searchParams.get('since')).toBe('2026-01-05T08:00:00+00:00');
});

test.each([
  [
    {status: 403, body: {code: 'plan_required'}},
    {code: 'plan_required', status: 403},
  ],
  [
    {status: 502, body: '<html>Bad gateway</html>'},
    {code: 'server_error', status: null},
  ],
  ['network_error', {code: 'network_error', status: null}],
  ['timeout', {code: 'timeout', status: null}],
])('converts the reply %j to the error %j', async (reply, expectedError) => {
  const {api} = await createSignedInClient();
  interceptHttp(() => reply);

  await expect(api.get('/profile')).rejects.toMatchObject(expectedError);
});

test('an upload can have a timeout of its own', async () => {
  const {api} = await createSignedInClient();
  const requests = interceptHttp(() => ({status: 200}));

  await api.upload('/editor/imports/deck', {parts: {file: 'word,definition'}, timeoutMs: 900_000});

  expect(requests[0].timeout).toBe(900_000);
});

test('probes the connection after a network error', async () => {
  const {api, services} = await createSignedInClient();
  interceptHttp(() => 'network_error');

  await expect(api.get('/profile')).rejects.toThrow();

  expect(services.networkMonitor.checkConnection).toHaveBeenCalled();
});

test('parallel requests share one refresh', async () => {
  const {api} = await createSignedInClient();
  const requests = expireAccessToken();

  const profiles = await Promise.all([api.get('/profile'), api.get('/profile')]);

  expect(profiles).toEqual([{goal: 'ielts'}, {goal: 'ielts'}]);
  expect(requests.filter(isRefresh)).toHaveLength(1);
});

test('after a restart, refreshes with the most recently stored token', async () => {
  const {api, services} = await createSignedInClient();
  const requests = expireAccessToken();
  await api.get('/profile');

  await createApiClient(services, jest.fn()).get('/profile');

  const refreshHeaders = requests.filter(isRefresh).map(request => request.headers.Authorization);
  expect(refreshHeaders).toEqual(['Bearer old-refresh', 'Bearer new-refresh']);
});

test('a 401 on refresh ends the session', async () => {
  const {api, onSessionExpired} = await createSignedInClient();
  expireAccessToken(EXPIRED_REPLY);

  await expect(api.get('/profile')).rejects.toMatchObject({status: 401});

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  'network_error',
  'timeout',
  {status: 500, body: {code: 'internal_server_error'}},
  {status: 429, body: {code: 'too_many_requests'}},
  {status: 401, body: '<html>Proxy login</html>'},
])('the refresh reply %j keeps the session', async refreshReply => {
  const {api, onSessionExpired} = await createSignedInClient();
  expireAccessToken(refreshReply);
  await expect(api.get('/profile')).rejects.toThrow();

  expireAccessToken();

  await expect(api.get('/profile')).resolves.toEqual({goal: 'ielts'});
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a wrong password is not sent a second time', async () => {
  const {api} = await createSignedInClient();
  const requests = interceptHttp(() => ({status: 401, body: {code: 'invalid_credentials'}}));

  await expect(api.post('/auth/login', {body: {}})).rejects.toThrow();

  expect(requests).toHaveLength(1);
});

test('a request is not repeated as an account that signed in meanwhile', async () => {
  const {api} = await createSignedInClient();
  const requests = interceptHttp(async () => {
    await api.tokens.saveTokens({accessToken: 'other-access', refreshToken: 'other-refresh'});
    return EXPIRED_REPLY;
  });

  await expect(api.get('/profile')).rejects.toThrow();

  expect(requests).toHaveLength(1);
});

test('a refresh that ends after sign-out stores no token', async () => {
  const {api} = await createSignedInClient();
  interceptHttp(async request => {
    if (!isRefresh(request)) {
      return EXPIRED_REPLY;
    }
    await api.tokens.clearTokens();
    return TOKENS_REPLY;
  });

  await expect(api.get('/profile')).rejects.toThrow();

  expect(await api.tokens.hasRefreshToken()).toBe(false);
});
