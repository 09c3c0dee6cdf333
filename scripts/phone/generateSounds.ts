// Synthesizes the whistle signals in assets/sounds as 16-bit mono WAV files.
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { BLAST_COUNTS } from '../../src/archery/timerPlan';

const SAMPLE_RATE_HZ = 22_050;
const BLAST_SEC = 0.5;
const GAP_SEC = 0.25;
const ATTACK_SEC = 0.02;
const RELEASE_SEC = 0.05;
// Near the ear's most sensitive frequency, which a phone's speaker also plays loudest.
const PITCH_HZ = 2900;
// The pea of a whistle modulates its pitch and level.
const TRILL_HZ = 38;
const TRILL_DEPTH_HZ = 140;
const PEAK_AMPLITUDE = 31_000;

function synthesizeSample(timeSec: number): number {
  const blastTimeSec = timeSec % (BLAST_SEC + GAP_SEC);
  const envelope = Math.max(
    0,
    Math.min(
      1,
      blastTimeSec / ATTACK_SEC,
      (BLAST_SEC - blastTimeSec) / RELEASE_SEC,
    ),
  );
  const trill = Math.sin(2 * Math.PI * TRILL_HZ * blastTimeSec);
  const phase =
    2 * Math.PI * PITCH_HZ * blastTimeSec + (TRILL_DEPTH_HZ / TRILL_HZ) * trill;
  const tone = 0.9 * Math.sin(phase) + 0.1 * Math.sin(2 * phase);
  return Math.round(PEAK_AMPLITUDE * envelope * (0.85 + 0.15 * trill) * tone);
}

function writeSound(name: string, samples: Int16Array): void {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(`assets/sounds/${name}.wav`, file.toBuffer());
}

for (const blastCount of Object.values(BLAST_COUNTS)) {
  const durationSec = blastCount * (BLAST_SEC + GAP_SEC) - GAP_SEC;
  const samples = Int16Array.from(
    { length: Math.round(durationSec * SAMPLE_RATE_HZ) },
    (_, index) => synthesizeSample(index / SAMPLE_RATE_HZ),
  );
  writeSound(`whistle-${blastCount}`, samples);
}
writeSound('silence', new Int16Array(BLAST_SEC * SAMPLE_RATE_HZ));
