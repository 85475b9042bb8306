import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';

import { createJpeg } from '@/export/testing/createJpeg';

const DECK = {
  title: 'Trees',
  language: 'en',
  style: 'bold',
  accentHex: '#F97316',
  slides: [{ layout: 'title', heading: 'Cooler cities' }],
};
const PHOTO_DECK = {
  ...DECK,
  slides: [{ layout: 'photoSplit', heading: 'Oak', photoUri: 'oak.jpg' }],
};

let directory;
let outputPath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'deckbeam-'));
  outputPath = path.join(directory, 'deck.pptx');
});

afterEach(() => rmSync(directory, { recursive: true }));

function runExportDeck(deckJson) {
  const deckPath = path.join(directory, 'deck.json');
  writeFileSync(deckPath, deckJson);
  return spawnSync('npm', ['run', 'export:deck', '--', deckPath, outputPath], { encoding: 'utf8' });
}

function readOutputEntry(entryName) {
  return unzipSync(readFileSync(outputPath))[entryName];
}

it('exports a deck file that has a byte order mark and no optional keys', () => {
  runExportDeck(`\uFEFF${JSON.stringify(DECK)}`);

  expect(strFromU8(readOutputEntry('ppt/slides/slide1.xml'))).toContain('Cooler cities');
});

it('orders the slides by their position', () => {
  const slides = [
    { layout: 'closing', heading: 'Last', position: 1 },
    { layout: 'title', heading: 'First', position: 0 },
  ];

  runExportDeck(JSON.stringify({ ...DECK, slides }));

  expect(strFromU8(readOutputEntry('ppt/slides/slide1.xml'))).toContain('First');
});

it.each([
  [' DE_at ', 'de-DE'],
  ['zh-hant', 'zh-TW'],
])('reads the language %j as %s', (language, expectedTag) => {
  runExportDeck(JSON.stringify({ ...DECK, language }));

  expect(strFromU8(readOutputEntry('docProps/core.xml'))).toContain(`>${expectedTag}<`);
});

it('turns a photo with EXIF orientation 6 upright', async () => {
  await sharp(await createJpeg(40, 30))
    .withMetadata({ orientation: 6 })
    .toFile(path.join(directory, 'oak.jpg'));

  runExportDeck(JSON.stringify(PHOTO_DECK));

  const metadata = await sharp(Buffer.from(readOutputEntry('ppt/media/image1.jpeg'))).metadata();
  expect(metadata).toMatchObject({ width: 30, height: 40 });
});

it.each([
  ['malformed JSON', '{"title":', /deck\.json:\n.*JSON/],
  [
    'an unknown layout',
    JSON.stringify({ ...DECK, slides: [{ layout: 'chart', heading: '' }] }),
    /slides\[0\]\.layout/,
  ],
  [
    'a misspelled slide key',
    JSON.stringify({ ...DECK, slides: [{ layout: 'title', heading: '', speakerNote: 'Pause' }] }),
    /Unrecognized key: "speakerNote"/,
  ],
  ['an unsupported language', JSON.stringify({ ...DECK, language: 'fil' }), /at language/],
  ['a missing photo', JSON.stringify(PHOTO_DECK), /Cannot read photo .*oak\.jpg/],
])('reports %s and writes no file', (_, deckJson, expectedMessage) => {
  const { status, stderr } = runExportDeck(deckJson);

  expect(status).toBe(1);
  expect(stderr).toMatch(expectedMessage);
  expect(existsSync(outputPath)).toBe(false);
});
