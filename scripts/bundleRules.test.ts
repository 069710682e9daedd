import { findViolations } from './bundleRules';

const SOURCE_PATHS = [
  '/index.ts',
  '/node_modules/icons/Ionicons.ttf',
  ...['700Bold', '600SemiBold', '500Medium', '400Regular'].map(
    (weight) => `/node_modules/poppins/Poppins_${weight}.ttf`,
  ),
];

function findViolationsWithSource(sourcePath: string) {
  return findViolations({ bytecodeBytes: null, sourcePaths: [...SOURCE_PATHS, sourcePath] });
}

it('accepts 6,500,000 bytes of bytecode', () => {
  expect(findViolations({ bytecodeBytes: 6_500_000, sourcePaths: SOURCE_PATHS })).toEqual([]);
});

it('rejects 6,500,001 bytes of bytecode', () => {
  expect(findViolations({ bytecodeBytes: 6_500_001, sourcePaths: SOURCE_PATHS })).toEqual([
    'Bytecode is 6500001 bytes, over the limit of 6500000',
  ]);
});

it('rejects an additional font', () => {
  expect(findViolationsWithSource('/node_modules/icons/Feather.ttf')).toEqual([
    expect.stringContaining('found Feather.ttf'),
  ]);
});

it('rejects a missing font', () => {
  expect(findViolations({ bytecodeBytes: null, sourcePaths: SOURCE_PATHS.slice(0, -1) })).toEqual([
    expect.stringContaining('Expected the fonts'),
  ]);
});

it.each(['/dev/fakes/fakeLocation.ts', '/backend/dev/settings.ts'])('rejects %s', (sourcePath) => {
  expect(findViolationsWithSource(sourcePath)).toEqual([expect.stringContaining(sourcePath)]);
});

it('accepts a dev directory inside a package', () => {
  expect(findViolationsWithSource('/node_modules/library/dev/index.js')).toEqual([]);
});
