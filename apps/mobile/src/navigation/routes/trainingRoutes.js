export const trainingRoutes = [
  {
    name: 'Assessment',
    path: 'assessment',
    getComponent: () => require('../../screens/training/AssessmentScreen').AssessmentScreen,
  },
  {
    name: 'AssessmentResult',
    path: 'assessment/:sessionId',
    getComponent: () =>
      require('../../screens/training/AssessmentResultScreen').AssessmentResultScreen,
  },
  {
    name: 'Plan',
    path: 'plan',
    getComponent: () => require('../../screens/training/PlanScreen').PlanScreen,
  },
  {
    name: 'WorkoutPicker',
    path: 'workouts',
    getComponent: () => require('../../screens/training/WorkoutPickerScreen').WorkoutPickerScreen,
  },
];
