/** Text for each API error code. A code with no entry shows `unknown_error`. */
export const errors = {
  unknown_error: 'Something went wrong. Please try again.',
  network_error: 'We can’t reach Speakbound. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  server_error: 'Speakbound is having trouble. Please try again in a moment.',
  internal_server_error: '$t(errors:server_error)',
  service_unavailable: '$t(errors:server_error)',
  storage_full: 'Your phone is out of space. Free some up and try again.',
  invalid_input: 'Some of that doesn’t look right. Check it and try again.',
  not_found: 'This is no longer available.',
  forbidden: 'Your account can’t do this.',
  too_many_requests: 'Too many tries. Wait a few minutes and try again.',
  request_entity_too_large: 'That file is too large.',
  plan_required: 'You need a plan that includes this.',
  recording_too_short: 'Too short. Speak for at least 3 seconds.',
  recording_too_long: 'This recording is longer than the task allows.',
  recording_unreadable: 'This recording is damaged, so we can’t play or score it.',
} as const;
