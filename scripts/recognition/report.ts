import { isLabelled } from './labels';
import { getPercentile, gradeTrial, scoreTrials, type Trial } from './scoring';

export interface MethodRun {
  name: string;
  trials: Trial[];
}

const CONDITIONS = ['rider-view', 'stop-sign', 'night', 'far'];
const HEADER = [
  'Method',
  'Correct',
  'Wrong',
  'Possibly',
  'Wrong "Possibly"',
  'Failed',
  'Median ms',
  'p95 ms',
  'Median kB',
  'Median requests',
];

function getMedian(trials: readonly Trial[], field: 'durationMs' | 'sentBytes' | 'requestCount') {
  return getPercentile(
    trials.map((trial) => trial[field]),
    0.5,
  );
}

function formatRow({ name, trials }: MethodRun): string[] {
  const score = scoreTrials(trials);
  const accuracyCells = [
    `${score.correctCount}/${score.busPhotoCount}`,
    `${score.wrongCount}/${score.photoCount}`,
    `${score.possibleCount}`,
    `${score.wrongPossibleCount}`,
  ];
  const costs = [
    trials.filter((trial) => trial.result === null).length,
    getMedian(trials, 'durationMs'),
    getPercentile(
      trials.map((trial) => trial.durationMs),
      0.95,
    ),
    getMedian(trials, 'sentBytes') / 1000,
    getMedian(trials, 'requestCount'),
  ];
  return [
    name,
    ...accuracyCells.map((cell) => (score.photoCount > 0 ? cell : '-')),
    ...costs.map((cost) => cost.toFixed(0)),
  ];
}

function formatTable(title: string, runs: readonly MethodRun[]): string {
  const rows = [HEADER, ...runs.map(formatRow)];
  const formatCell = (cell: string, column: number) => {
    const width = Math.max(...rows.map((row) => row[column]?.length ?? 0));
    return column === 0 ? cell.padEnd(width) : cell.padStart(width);
  };
  return [title, ...rows.map((row) => row.map(formatCell).join('  '))].join('\n');
}

function formatConditionTables(runs: readonly MethodRun[]): string[] {
  return CONDITIONS.flatMap((condition) => {
    const subsets = runs.map(({ name, trials }) => ({
      name,
      trials: trials.filter(({ label }) => label.conditions.includes(condition)),
    }));
    return subsets.some(({ trials }) => trials.length > 0) ? [formatTable(condition, subsets)] : [];
  });
}

function formatSummary({ name, trials }: MethodRun, baseline: MethodRun): string {
  const timeRatio = getMedian(trials, 'durationMs') / getMedian(baseline.trials, 'durationMs');
  const wrongFiles = trials
    .filter((trial) => isLabelled(trial.label) && gradeTrial(trial).isWrong)
    .map((trial) => trial.label.file);
  const wrongText = wrongFiles.length > 0 ? ` Wrong: ${wrongFiles.join(', ')}.` : '';
  return `${name}: median time is ${timeRatio.toFixed(2)} times a single request.${wrongText}`;
}

export function formatReport(baseline: MethodRun, runs: readonly MethodRun[]): string {
  return [
    formatTable('All photos', [baseline, ...runs]),
    ...formatConditionTables([baseline, ...runs]),
    runs.map((run) => formatSummary(run, baseline)).join('\n'),
  ].join('\n\n');
}
