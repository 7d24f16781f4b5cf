import { PERIODS } from '@upcurl/functions/shared/periods';

import {
  buildMember,
  runWithoutTriggers,
  seedAccount,
  seedEntries,
  seedGroup,
  seedMessages,
} from './emulatorData';
import { TEST_LOGINS } from './testLogins';

// Name, country, level and best 60-second test.
const ATHLETES = [
  ['Ingrid', 'NO', 'advanced', 68],
  ['Kenji', 'JP', 'intermediate', 39],
  ['Amara', 'NG', 'beginner', 24],
  ['Mateo', 'AR', 'advanced', 63],
  ['Priya', 'IN', 'advanced', 57],
  ['Lucas', 'FR', 'advanced', 52],
  ['Noor', 'NL', 'intermediate', 45],
  ['Tane', 'NZ', 'intermediate', 41],
  ['Zofia', 'PL', 'intermediate', 34],
  ['Omar', 'EG', 'intermediate', 31],
  ['Grace', 'US', 'beginner', 19],
  ['Min-jun', 'KR', 'beginner', 14],
];

const TOTAL_TO_MAX_RATIOS = { week: 7, month: 12, all: 85 };

function buildResults(member, maxReps) {
  return PERIODS.flatMap((period) => [
    { member, metric: 'maxReps', period, value: maxReps },
    { member, metric: 'totalReps', period, value: maxReps * TOTAL_TO_MAX_RATIOS[period] },
  ]);
}

async function seedGroups(alex, maya, athletes) {
  const [ingrid, kenji, amara] = athletes;
  const crew = await seedGroup({ members: [alex, maya, ingrid, kenji, amara] });
  await seedMessages(crew.id, [
    { senderId: kenji.id, text: 'Max test on Friday. Who’s in?' },
    { senderId: alex.id, text: 'In. Going for 40 this time.' },
    { senderId: amara.id, text: 'Just did 24, my best so far!' },
    { senderId: maya.id, kind: 'cheer', recipientId: amara.id },
  ]);
  await seedGroup({ name: 'Core club', inviteCode: 'CRUNCH24', members: athletes.slice(3, 9) });
}

export async function seedCommunity() {
  const [alex, maya] = await Promise.all(TEST_LOGINS.map(seedAccount));
  const athletes = ATHLETES.map(([displayName, country, level]) =>
    buildMember({ displayName, country, level }),
  );

  await runWithoutTriggers(() =>
    seedEntries([
      ...buildResults(alex, 37),
      ...buildResults(maya, 36),
      ...athletes.flatMap((athlete, index) => buildResults(athlete, ATHLETES[index].at(-1))),
    ]),
  );
  await seedGroups(alex, maya, athletes);
  // The trigger turns this into Alex's notifications.
  await seedEntries(buildResults(maya, 48));
}
