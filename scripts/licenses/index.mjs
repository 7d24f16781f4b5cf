// Writes the data of the app's licenses screen. Run it after changing the app's dependencies.
import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { buildLicenses, OUTPUT_PATH } from './buildLicenses.mjs';

const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
await writeFile(OUTPUT_PATH, await format(JSON.stringify(buildLicenses()), formatOptions));
