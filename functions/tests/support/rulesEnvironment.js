import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { buildGroup, buildProfile } from './documents.js';
import { clearFirestore, PROJECT_ID, writeDocuments } from './isolatedProject.js';

const RULES_URL = new URL('../../../config/firebase/firestore.rules', import.meta.url);
const ROLES = ['owner', 'mate', 'stranger', 'signedOut'];

const clients = {};

/** Before each test, stores a profile for each role, a group of two, and `documents`. */
export function setUpRulesEnvironment(documents = {}) {
  let environment;

  beforeAll(async () => {
    // The SDK logs each refusal.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { rules: readFileSync(RULES_URL, 'utf8') },
    });
    for (const role of ROLES) {
      const context =
        role === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clients[role] = context.firestore();
    }
  });

  beforeEach(async () => {
    await clearFirestore();
    await writeDocuments({
      'profiles/owner': buildProfile('owner'),
      'profiles/mate': buildProfile('mate'),
      'profiles/stranger': buildProfile('stranger'),
      'groups/crew': buildGroup(['owner', 'mate']),
      ...documents,
    });
  });

  afterAll(() => environment.cleanup());
}

/** Runs `operation(firestore)` as `role`. Any error other than a refusal is rethrown. */
export async function isAllowed(role, operation) {
  try {
    await operation(clients[role]);
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Tries the least trusted role first, so that no refusal is due to an earlier allowed write. */
export async function getAllowedRoles(operation) {
  const allowedRoles = [];
  for (const role of ROLES.toReversed()) {
    if (await isAllowed(role, (firestore) => operation(firestore, role)))
      allowedRoles.unshift(role);
  }
  return allowedRoles;
}
