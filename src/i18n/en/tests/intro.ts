export const introText = {
  intro: {
    timedLikeExam: 'timed like the real exam',
    untimed: 'Untimed',
    adaptive:
      'The real {{exam}} adapts its second module to your answers. This mock has a fixed mix of easy and hard questions.',
    beforeYouStart: 'Before you start',
    chooseMode: 'Two ways to take it',
    modes: {
      mock: {
        title: 'Mock',
        description: 'As on exam day: the clock runs even if you leave.',
        audioDescription:
          'As on exam day: recordings play once, and the clock runs even if you leave.',
        start: 'Start mock',
      },
      exam: {title: 'Exam', start: 'Exam mode'},
      practice: {
        title: 'Practice',
        description: 'Go at your own pace. Pause the clock, or leave and resume later.',
        audioDescription:
          'Go at your own pace. Pause the clock, replay audio and change your answers.',
        start: 'Practice mode',
      },
    },
    mistakeReview: {
      description:
        'Questions that you missed come back in short sets until you get them right. They don’t change your estimate.',
      start: 'Start review',
    },
    restart: {
      title: 'Start again?',
      message: 'You have an unfinished attempt at this test. A new one starts with no answers.',
      confirm: 'Start again',
    },
    sound: {
      unchecked: {title: 'Check your sound', hint: 'Headphones work best.'},
      played: {title: 'Can you hear it?', hint: 'If not, turn the volume up and silent mode off.'},
      confirmed: {title: 'Sound works', hint: ''},
      sample: 'This is the sound check. Set the volume so that you can hear me clearly.',
      play: 'Play sound',
      playAgain: 'Play again',
      confirm: 'Yes',
    },
    microphone: {
      unchecked: {title: 'Check your microphone', hint: 'It takes five seconds.'},
      recording: {title: 'Say a few words', hint: 'Try your name and your city.'},
      working: {title: 'Microphone works', hint: ''},
      silent: {title: 'We heard nothing', hint: 'Move closer and uncover the microphone.'},
      failed: {title: 'Recording didn’t start', hint: 'Close other apps that use the microphone.'},
      blocked: {
        title: 'Microphone is off',
        hint: 'You can still answer every question that isn’t spoken.',
      },
      test: 'Test',
      testLabel: 'Test microphone',
      stop: 'Stop',
      listen: 'Listen',
      listenLabel: 'Listen to your test recording',
    },
  },
} as const;
