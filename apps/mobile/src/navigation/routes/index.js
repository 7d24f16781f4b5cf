import { communityRoutes } from './communityRoutes';
import { creatorRoutes } from './creatorRoutes';
import { journalRoutes } from './journalRoutes';
import { progressRoutes } from './progressRoutes';
import { settingsRoutes } from './settingsRoutes';
import { trainingRoutes } from './trainingRoutes';
import { workoutRoutes } from './workoutRoutes';

/**
 * The screens above the tabs. A route has the props of a `Stack.Screen`, and also:
 * - `path`: its URL.
 * - `isTransient`: a link or a reload to `path` opens Home instead.
 * - `allowsLandscape`: the screen rotates with the phone.
 *
 * With `getComponent`, start-up evaluates neither a screen nor the libraries that only it uses.
 */
export const stackRoutes = [
  ...workoutRoutes,
  ...trainingRoutes,
  ...creatorRoutes,
  ...settingsRoutes,
  ...progressRoutes,
  ...journalRoutes,
  ...communityRoutes,
];
