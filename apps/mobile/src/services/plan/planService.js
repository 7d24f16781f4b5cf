import { randomUUID } from 'expo-crypto';

import { getPlanChange } from '../../domain/plan/adaptation';
import { assessmentSchema } from '../../domain/plan/assessment';
import { createPlan, reassessPlan, skipSession } from '../../domain/plan/plan';
import { planSchema } from '../../domain/plan/planSchema';
import { recordStore } from '../storage/recordStore';

const PLAN_KEY = 'plan';
const ASSESSMENT_KEY = 'assessment';

const updatePlan = (getNextPlan) => recordStore.update(PLAN_KEY, planSchema, getNextPlan);

class PlanService {
  /** Returns null before the first assessment. */
  readPlan() {
    return recordStore.read(PLAN_KEY, planSchema);
  }

  writePlan(plan) {
    return recordStore.write(PLAN_KEY, planSchema, plan);
  }

  /** Returns null before the first assessment. */
  readAssessment() {
    return recordStore.read(ASSESSMENT_KEY, assessmentSchema);
  }

  writeAssessment(assessment) {
    return recordStore.write(ASSESSMENT_KEY, assessmentSchema, assessment);
  }

  /** Creates the plan, or resizes the existing one. */
  setBaseline({ baselineMaxReps, level }) {
    return updatePlan((plan) =>
      plan
        ? reassessPlan(plan, { baselineMaxReps, level })
        : createPlan({ id: randomUUID(), baselineMaxReps, level }),
    );
  }

  /** Does nothing unless `session` is the plan's next one, so a retry is safe. */
  async applySession(session) {
    // Checked before reading, so that an unreadable plan cannot fail the save of an unrelated session.
    if (session.workoutRefId === null || session.type === 'custom') return;
    if ((await this.readPlan()) === null) return;
    await updatePlan((plan) => getPlanChange(plan, session)?.nextPlan ?? plan);
  }

  skipSession(plannedSessionId) {
    return updatePlan((plan) => skipSession(plan, plannedSessionId));
  }
}

export const planService = new PlanService();
