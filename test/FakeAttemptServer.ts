import {ApiError} from '../src/api/errors';
import {createAttemptSummary} from './factories/attempts';

/** Models the merge rules of `PUT /attempts/:id` and `POST /responses/:id/audio`. */
export class FakeAttemptServer {
  private readonly attempts = new Map();
  private readonly responses = new Map();

  handleRequest({method, path, body, parts}) {
    return method === 'put'
      ? this.saveAttempt(path.attempt_id, body)
      : this.saveAudio(path.response_id, parts.audio);
  }

  /** Lists one value per stored response, so a duplicated answer appears twice. */
  describeAttempt(attemptId: string) {
    const responses = [...this.responses.values()].filter(
      response => response.attemptId === attemptId,
    );
    return {
      isSubmitted: Boolean(this.attempts.get(attemptId)?.submittedAt),
      values: responses
        .map(({questionId, text, audioUri}) => `${questionId}=${text ?? audioUri}`)
        .sort(),
    };
  }

  private saveAttempt(attemptId, upload) {
    const attempt = this.attempts.get(attemptId) ?? createAttemptSummary({id: attemptId});
    for (const response of upload.responses) {
      const isNewer = response.version > (this.responses.get(response.id)?.version ?? 0);
      if (isNewer && (response.hasRecording || attempt.submittedAt === null)) {
        this.responses.set(response.id, {...response, attemptId});
      }
    }
    const version = Math.max(attempt.version, upload.version);
    const summary = {...attempt, version, submittedAt: attempt.submittedAt ?? upload.submittedAt};
    this.attempts.set(attemptId, summary);
    return summary;
  }

  private saveAudio(responseId, part) {
    const response = this.responses.get(responseId);
    if (response === undefined) {
      throw new ApiError('not_found', 404);
    }
    response.audioUri ??= part.uri;
  }
}
