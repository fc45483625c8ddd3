import { formatCount } from '../domain/numbers';
import { type Band, isMeaningfulChange, type TestResult } from '../domain/selfTest';

interface Guidance {
  explanation: string;
  nextStep: string;
}

const GUIDANCE_BY_BAND: Record<Band, Guidance> = {
  minimal: {
    explanation:
      'Your answers show few signs of depression over the last two weeks. Nine questions can miss things, so how you feel counts for more than the number.',
    nextStep:
      'If something is troubling you, that is reason enough to talk to a doctor or therapist.',
  },
  mild: {
    explanation:
      'Some things have been weighing on you over the last two weeks. Rest, routine and time with people can help.',
    nextStep:
      'Take the test again in two weeks. If things are the same by then, or get harder sooner, talk to a doctor or therapist.',
  },
  moderate: {
    explanation:
      'The last two weeks sound hard. A score like this can be a sign of depression, and a professional can help you find out.',
    nextStep:
      'Ask to see a doctor or therapist in the next week or two. You can show them your answers.',
  },
  moderately_severe: {
    explanation:
      'You have been carrying a lot, on most days. This can be a sign of depression, which is an illness that can be treated.',
    nextStep:
      'Please ask to see a doctor or therapist this week. Someone you trust could help you book.',
  },
  severe: {
    explanation:
      'The last two weeks sound very heavy. This is not your fault, and you deserve support with it now.',
    nextStep:
      'Please contact a doctor today or tomorrow, and say that it is urgent. If waiting feels too hard, use the numbers above.',
  },
};

// Replaces the band's guidance, because a low total must not reassure after this answer.
const SELF_HARM_GUIDANCE: Guidance = {
  explanation:
    'You said you have had thoughts of being better off dead or of hurting yourself. That matters more than the total, and you deserve support with it.',
  nextStep:
    'Please talk to someone today: a crisis line, a doctor or a person you trust. If you might act on these thoughts, call your emergency number now.',
};

export function getResultGuidance(result: TestResult): Guidance {
  return result.selfHarmFlag ? SELF_HARM_GUIDANCE : GUIDANCE_BY_BAND[result.band];
}

function formatComparison(scoreChange: number): string {
  if (scoreChange === 0) {
    return 'The same score as';
  }
  const direction = scoreChange > 0 ? 'higher' : 'lower';
  return `${formatCount(Math.abs(scoreChange), 'point')} ${direction} than`;
}

function explainChange(scoreChange: number): string {
  return isMeaningfulChange(scoreChange)
    ? 'Five points or more is a meaningful change.'
    : 'A difference of less than five points may be ordinary variation.';
}

export function describeScoreChange(
  result: TestResult,
  previous: TestResult,
): { comparison: string; meaning: string } {
  if (result.selfHarmFlag) {
    // "Lower" could read as reassurance.
    return {
      comparison: `Your score was ${previous.score}`,
      meaning:
        'Whatever the change, please talk to someone about your answer to the last question.',
    };
  }
  const scoreChange = result.score - previous.score;
  return { comparison: formatComparison(scoreChange), meaning: explainChange(scoreChange) };
}
