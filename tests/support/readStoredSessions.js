import { sessionService } from '../../apps/mobile/src/services/sessions/sessionService';

/** Reads every whole session, newest first. */
export async function readStoredSessions() {
  const summaries = await sessionService.listSummaries();
  return Promise.all(summaries.map((summary) => sessionService.readSession(summary)));
}
