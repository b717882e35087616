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
synthesize_speech future.m4a 1.05 "I would like to learn to play the guitar in the future. My friend
  play very well, and he say it is not so difficult. But now I don't have time."
synthesize_speech job.m4a 1.05 "I think the salary matters most when people choose a job, because they
  have to pay rent. But money is not the only thing. My cousin leave a good job last year, since she
  never had time to see her children. So it depend on the person."
synthesize_speech careers.m4a 1.05 "People change careers more often because there is many new kinds of
  job. In the past, my grandfather work in one factory for forty years. Now young people can study
  online, so it is more easy to start again."
synthesize_speech remote.m4a 1.05 "Yes, I am agree. Young employees need to watch their colleagues and
  ask many question. When they are working from home, they feel alone and they learn more slowly. Maybe
  two days at home is enough."
synthesize_speech pay.m4a 1.05 "In my opinion, useful jobs like nurse and teacher should be paid much
  better. Society cannot work without them. However, the government don't have enough money, so I think
  it will not change soon."
synthesize_speech rice.m4a 1 "In my family we eat lice with vegetables almost every day."
synthesize_speech room.m4a 1 "I spend most of my time in the living loom because it is very quiet."
