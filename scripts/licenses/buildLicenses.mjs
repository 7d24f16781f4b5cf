import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { listShippedPackages } from './shippedPackages.mjs';

export const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');
export const OUTPUT_PATH = join(APP_DIRECTORY, 'assets/licenses.json');

const LICENSE_FILE_PATTERN = /^(licen[cs]e(-mit)?|notice)(\.(md|txt))?$/i;
const FONT_PACKAGE = '@expo-google-fonts/inter';
// Most Tamagui packages omit the `license` field.
const LICENSES_BY_SCOPE = { '@tamagui': 'MIT' };

const readText = (...pathSegments) => readFileSync(join(...pathSegments), 'utf8');

/** The text for a package that names its license but ships no license file. */
function getStandardText({ license, author }) {
  const textPath = join(import.meta.dirname, 'texts', `${license}.txt`);
  const text = existsSync(textPath) ? readText(textPath) : `Licensed under ${license}.`;
  // An author string has the form "name <email> (url)".
  const authorName = (author?.name ?? author)?.split(/[<(]/)[0].trim();
  return authorName ? `By ${authorName}\n\n${text}` : text;
}

function describePackage({ directory, manifest }) {
  const { name, author, license = LICENSES_BY_SCOPE[name.split('/')[0]] } = manifest;
  if (!license) throw new Error(`Package ${name} has no license field`);
  const fileTexts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readText(directory, fileName));
  return { name, license, text: fileTexts.join('\n\n') || getStandardText({ license, author }) };
}

function describeAssets(packages) {
  const model = { name: 'MoveNet pose model', license: 'Apache-2.0' };
  const modelText = getStandardText({ ...model, author: 'Google' });
  const fontPackage = packages.find(({ manifest }) => manifest.name === FONT_PACKAGE);
  return [
    {
      ...model,
      text: `MoveNet Lightning, converted to TensorFlow Lite without its decoding step.\n\n${modelText}`,
    },
    {
      name: 'Inter typeface',
      license: 'OFL-1.1',
      text: readText(fontPackage.directory, 'LICENSE_FONT'),
    },
  ];
}

/** Removes hard line breaks, so that the text wraps to a phone's width. */
function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Most licenses repeat the same paragraphs, so entries refer to them by index. */
export function buildLicenses() {
  const packages = listShippedPackages(APP_DIRECTORY);
  const libraries = sortBy(uniqBy(packages.map(describePackage), 'name'), 'name');
  const notices = [...describeAssets(packages), ...libraries];
  const paragraphs = uniq(notices.flatMap(({ text }) => splitParagraphs(text)));
  const entries = notices.map(({ text, ...notice }) => ({
    ...notice,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return { entries, paragraphs };
}
