export const audio = {
  player: {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    replay: 'Play again',
    position: 'Playback position',
    positionValue: '{{position}} of {{duration}}',
    speed: 'Playback speed',
    rate: '{{rate}}×',
    script: 'Script',
    failed: 'The audio didn’t load. Check your connection and press play.',
    playsOnce: 'You will hear this once, as in the exam.',
    startsIn: 'Read the questions. Audio starts in {{time}}.',
    finished: 'The audio has finished.',
  },
  speech: {
    listen: 'Listen to “{{text}}”',
    unavailable: 'Your phone’s English voice isn’t available.',
  },
  recorder: {
    startPreparation: 'Start preparation',
    startRecording: 'Start recording',
    skipPreparation: 'Start speaking now',
    speakNow: 'Speak now',
    finish: 'Finish answer',
    status: {
      idle: 'to speak',
      preparing: 'Prepare',
      starting: 'Get ready',
      recording: 'Recording',
      stopping: 'Saving',
    },
    hint: {
      idle: 'Hold the phone close and speak naturally.',
      idleWithPreparation: 'You have {{duration}} to prepare first.',
      preparing: 'Recording starts when the time is up.',
      recording: 'Recording stops when the time is up.',
    },
    silence: 'We can’t hear you. Move closer, or check that the microphone isn’t covered.',
    issue: {
      permissionDenied: {
        title: 'Microphone is off',
        message: 'Allow Speakbound to use the microphone to record your answer.',
      },
      tooShort: {
        title: 'Too short',
        message: 'Speak for at least {{seconds}} seconds, then finish your answer.',
      },
      interrupted: {
        title: 'Recording interrupted',
        message: 'We kept everything you said up to that point.',
      },
      failed: {
        title: 'Couldn’t record',
        message: 'Another app may be using the microphone. Close it and try again.',
      },
    },
  },
} as const;
