import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import path from 'node:path';

import type {APIRequestContext} from '@playwright/test';

/** Returns every page of the catalogue. */
export async function listItems(learner, since = undefined) {
  const query = since ? `?since=${encodeURIComponent(since)}` : '';
  const {items, hasMore, nextSince} = await learner.callApi('GET', `/content${query}`);
  return hasMore ? [...items, ...(await listItems(learner, nextSince))] : items;
}

/** Submits through the API. `answers` go to the item's questions of `questionType`, in order. */
async function submitAnswers(learner, title: string, questionType: string, answers: object[]) {
  const items = await listItems(learner);
  const summary = items.find(item => item.title === title && item.questionCount > 0);
  const {sections} = await learner.callApi('GET', `/items/${summary.id}`);
  const questions = sections
    .flatMap(section => section.parts)
    .flatMap(part => part.questions)
    .filter(question => question.type === questionType);
  const responses = answers.map((answer, index) => ({
    id: randomUUID(),
    questionId: questions[index].id,
    version: 1,
    ...answer,
  }));
  const now = new Date().toISOString();
  await learner.callApi('PUT', `/attempts/${randomUUID()}`, {
    itemId: summary.id,
    revisionId: summary.revisionId,
    mode: 'practice',
    version: 1,
    startedAt: now,
    submittedAt: now,
    sentAt: now,
    localDate: now.slice(0, 10),
    responses,
  });
  return responses;
}

export async function submitChoices(learner, title: string, optionIndexes: number[]) {
  await submitAnswers(
    learner,
    title,
    'mcq',
    optionIndexes.map(index => ({choice: [index]})),
  );
}

/** Answers the item's first speaking question with e2e/audio/hometown.wav. */
export async function submitRecording(request: APIRequestContext, learner, title: string) {
  const [response] = await submitAnswers(learner, title, 'speaking', [{hasRecording: true}]);
  await request.post(`${process.env.E2E_API_URL}/responses/${response.id}/audio`, {
    headers: {Authorization: `Bearer ${learner.accessToken}`},
    multipart: {audio: createReadStream(path.resolve(__dirname, '../audio/hometown.wav'))},
    failOnStatusCode: true,
  });
}
