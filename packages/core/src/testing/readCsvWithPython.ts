import { execFileSync } from 'node:child_process';

const READER_SCRIPT = `
import csv, io, json, sys
print(json.dumps(list(csv.reader(io.TextIOWrapper(sys.stdin.buffer, "utf-8-sig", newline=""), strict=True))))
`;

/** Parses `csv` with an implementation that shares no code with the writer. */
export function readCsvWithPython(csv: string | Buffer): string[][] {
  return JSON.parse(execFileSync('python3', ['-c', READER_SCRIPT], { input: csv, encoding: 'utf8' }));
}
