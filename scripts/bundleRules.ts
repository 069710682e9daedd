const MAX_BYTECODE_BYTES = 6_500_000;

const EXPECTED_FONT_NAMES = [
  'Ionicons.ttf',
  'Poppins_400Regular.ttf',
  'Poppins_500Medium.ttf',
  'Poppins_600SemiBold.ttf',
  'Poppins_700Bold.ttf',
];

const FONT_NAME_PATTERN = /[^/]+\.(ttf|otf)$/;
const DEV_PATH_PATTERN = /^\/(backend\/)?dev\//;

export interface Bundle {
  /** Null when the export has no bytecode. */
  bytecodeBytes: number | null;
  /** The source map's modules and assets, relative to the project root: `/app/App.tsx`. */
  sourcePaths: string[];
}

/** Returns one message for each rule that `bundle` breaks. */
export function findViolations({ bytecodeBytes, sourcePaths }: Bundle): string[] {
  const violations: string[] = [];

  if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`Bytecode is ${bytecodeBytes} bytes, over the limit of ${MAX_BYTECODE_BYTES}`);
  }

  const fontNames = sourcePaths.flatMap((path) => path.match(FONT_NAME_PATTERN)?.[0] ?? []).sort();
  if (fontNames.join() !== EXPECTED_FONT_NAMES.join()) {
    violations.push(
      `Expected the fonts ${EXPECTED_FONT_NAMES.join(', ')}, found ${fontNames.join(', ')}`,
    );
  }

  const devPaths = sourcePaths.filter((path) => DEV_PATH_PATTERN.test(path));
  if (devPaths.length > 0) {
    violations.push(`The bundle contains development files: ${devPaths.join(', ')}`);
  }

  return violations;
}
