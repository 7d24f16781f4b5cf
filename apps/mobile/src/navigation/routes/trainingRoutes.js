import { AssessmentResultScreen } from '../../screens/training/AssessmentResultScreen';
import { AssessmentScreen } from '../../screens/training/AssessmentScreen';
import { PlanScreen } from '../../screens/training/PlanScreen';
import { WorkoutPickerScreen } from '../../screens/training/WorkoutPickerScreen';

export const trainingRoutes = [
  { name: 'Assessment', path: 'assessment', component: AssessmentScreen },
  { name: 'AssessmentResult', path: 'assessment/:sessionId', component: AssessmentResultScreen },
  { name: 'Plan', path: 'plan', component: PlanScreen },
  { name: 'WorkoutPicker', path: 'workouts', component: WorkoutPickerScreen },
];
