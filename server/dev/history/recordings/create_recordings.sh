#!/bin/sh
# Recreates the recordings in this directory. Needs flite and ffmpeg.
set -eu
cd "$(dirname "$0")"

# Arguments: file name, duration factor, text.
synthesize_speech() {
  flite -voice rms --setf "duration_stretch=$2" -t "$3" -o speech.wav
  ffmpeg -loglevel error -y -i speech.wav -b:a 32k "$1"
  rm speech.wav
}

synthesize_speech home.m4a 1.3 "I live in flat. It have two room. I live there since three year.
  It is more cheaper than a house. I like my home."
synthesize_speech cooking.m4a 1.2 "My mother usually do the cooking in my home. She cook very well.
  At the weekend I help her, but I can make only simple dish, like rice and eggs."
synthesize_speech hands.m4a 1.05 "Yes, I enjoy making things with my hands, because it helps me to
  relax. Last year I build a small table with my uncle. It took many hour, but I was really proud of
  it, and I still use it every day."
synthesize_speech job.m4a 0.95 "I think the salary matters most when people choose a job, because they
  have to pay rent and support a family. However, money is not the only thing. For example, my cousin
  left a well paid job since she never had time to see her children. Young people also want a chance
  to learn, so they often prefer a company that offers good training. It depend on your stage of life."
synthesize_speech three.m4a 1 "I have lived in this flat for tree years with my brother."
synthesize_speech think.m4a 1 "I sink the soup is berry good on a cold winter evening."
