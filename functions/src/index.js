import './lib/initializeAdminApp.js';

export { deleteAccount } from './accounts/deleteAccount.js';
export { onProfileUpdated } from './accounts/onProfileUpdated.js';
export { onMessageCreated } from './chat/onMessageCreated.js';
export { createGroup } from './groups/createGroup.js';
export { joinGroup } from './groups/joinGroup.js';
export { leaveGroup } from './groups/leaveGroup.js';
export { onGroupDeleted } from './groups/onGroupDeleted.js';
export { removeMember } from './groups/removeMember.js';
export { renewInvite } from './groups/renewInvite.js';
export { onEntryWritten } from './notifications/onEntryWritten.js';
