import { execFileSync } from 'node:child_process';
import path from 'node:path';

const READER_PATH = path.join(__dirname, 'read_pptx.py');

/** Returns what python-pptx, an independent reader, finds in the file `bytes`. */
export function readPptx(bytes) {
  const poetryArguments = ['-C', 'server', 'run', 'python', READER_PATH];
  return JSON.parse(execFileSync('poetry', poetryArguments, { input: bytes, encoding: 'utf8' }));
}
