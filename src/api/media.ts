import type {ApiClient} from './client';
import {ApiError} from './errors';
import type {Schemas} from './types';

type MediaLink = Schemas['MediaLink'];

/** The resource whose response contained a link. Reading it again gives a new signature. */
export type MediaSource =
  {itemId: string} | {attemptId: string} | {responseId: string} | {isDraft: true};

export function findMediaLink(
  links: readonly MediaLink[],
  mediaKey: string | null | undefined,
): MediaLink | undefined {
  return links.find(link => link.key === mediaKey);
}

async function fetchMediaLinks(
  api: ApiClient,
  mediaKey: string,
  source: MediaSource,
): Promise<MediaLink[]> {
  if ('isDraft' in source) {
    return [await api.get('/editor/media-link', {query: {key: mediaKey}})];
  }
  if ('itemId' in source) {
    return (await api.get('/items/{item_id}', {path: {item_id: source.itemId}})).media;
  }
  if ('responseId' in source) {
    const evaluation = await api.get('/evals/{response_id}', {
      path: {response_id: source.responseId},
    });
    return [evaluation.recording, evaluation.sampleAudioLink].filter(link => link !== null);
  }
  const path = {attempt_id: source.attemptId};
  const resources = await Promise.all([
    api.get('/attempts/{attempt_id}', {path}),
    api.get('/attempts/{attempt_id}/item', {path}),
  ]);
  return resources.flatMap(resource => resource.media);
}

export async function renewMediaLink(
  api: ApiClient,
  mediaKey: string,
  source: MediaSource,
): Promise<MediaLink> {
  const link = findMediaLink(await fetchMediaLinks(api, mediaKey, source), mediaKey);
  if (link === undefined) {
    throw new ApiError('not_found', 404);
  }
  return link;
}
