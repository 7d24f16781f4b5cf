import { createAuthApi } from './authApi';
import { createChatApi } from './chatApi';
import { createConnection } from './connection';
import { createGroupApi } from './groupApi';
import { createLeaderboardApi } from './leaderboardApi';
import { LiveClient } from './liveClient';
import { createNotificationApi } from './notificationApi';
import { createProfileApi, getProfilePath } from './profileApi';
import { RestClient } from './restClient';

/** Returns every server operation of the app. Backends with different `appName`s share nothing. */
export function createBackend(settings, appName) {
  const { auth, functions, liveFirestore, restFirestore } = createConnection(settings, appName);
  const live = new LiveClient(liveFirestore);
  const clients = { auth, functions, live, rest: new RestClient(restFirestore) };
  return {
    auth: createAuthApi(clients),
    chat: createChatApi(clients),
    groups: createGroupApi(clients),
    leaderboard: createLeaderboardApi(clients),
    notifications: createNotificationApi(clients),
    profiles: createProfileApi(clients),
    reconnect: () => live.reconnect(),
    // The profile has a listener anyway, so this one costs no read.
    watchConnection: (userId, observer) => live.watchConnection(getProfilePath(userId), observer),
  };
}
