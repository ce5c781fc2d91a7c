import { getApproachSpeed, getNextStep } from './path';

// Time for a truck to change lanes and brake.
const NOTICE_SECONDS = 30;
const MIN_NOTICE_M = 200;
// Manoeuvres closer together than this leave no time to speak between them.
const CLOSE_STEP_M = 60;

/** Returns the steps that a driver at alongM needs to have heard, in order. */
export function listDueSteps(path, alongM) {
  const dueSteps = alongM < CLOSE_STEP_M ? [path.steps[0]] : [];
  const nextStep = getNextStep(path, alongM);
  const noticeM = Math.max(MIN_NOTICE_M, getApproachSpeed(path, nextStep) * NOTICE_SECONDS);
  let limitM = alongM + noticeM;
  for (const step of path.steps.slice(nextStep.index)) {
    if (step.alongM > limitM) break;
    dueSteps.push(step);
    limitM = step.alongM + CLOSE_STEP_M;
  }
  return dueSteps;
}
